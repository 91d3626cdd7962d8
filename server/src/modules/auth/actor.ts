import type { Locale } from "../../db/schema/users.js";

export interface UserActor {
  userId: string;
  sessionId: string;
  email: string;
  fullName: string | null;
  locale: Locale;
}

interface StaffMembership {
  membershipId: string;
  facilityId: string;
  /** An empty array means every location of the facility. */
  locationIds: string[];
}

export interface AdminActor extends UserActor, StaffMembership {
  role: "admin";
}

export interface SecurityActor extends UserActor, StaffMembership {
  role: "security";
}

export interface VendorAdminActor extends UserActor {
  role: "vendor_admin";
  membershipId: string;
  vendorId: string;
}

export interface EmployeeActor extends UserActor {
  role: "employee";
  membershipId: string;
  vendorId: string;
  employeeId: string;
}

export type FacilityActor = AdminActor | SecurityActor;
export type VendorActor = VendorAdminActor | EmployeeActor;

/** A signed-in user acting through one membership. */
export type Actor = FacilityActor | VendorActor;

export function isFacilityActor(actor: Actor): actor is FacilityActor {
  return actor.role === "admin" || actor.role === "security";
}

export function getDisplayName(user: Pick<UserActor, "fullName" | "email">): string {
  return user.fullName ?? user.email;
}
