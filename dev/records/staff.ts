import type { Invitation, PendingInvitation, StaffMember } from "../../src/api/generated";

export function buildStaffMember(values: Partial<StaffMember> = {}): StaffMember {
  return {
    id: "security-1",
    userId: "user-2",
    fullName: "Omar Haddad",
    email: "omar@example.com",
    role: "security",
    locationIds: [],
    ...values,
  };
}

/** An invitation as the inviting admin sees it. */
export function buildInvitation(values: Partial<Invitation> = {}): Invitation {
  return {
    id: "invitation-1",
    email: "lena@example.com",
    role: "security",
    locationIds: [],
    employeeId: null,
    createdAt: "2027-01-08T15:00:00Z",
    expiresAt: "2027-01-22T15:00:00Z",
    ...values,
  };
}

/** An invitation as the invited user sees it. */
export function buildPendingInvitation(values: Partial<PendingInvitation> = {}): PendingInvitation {
  return {
    id: "invitation-1",
    role: "security",
    organizationName: "Eastgate Medical",
    expiresAt: "2027-01-22T15:00:00Z",
    ...values,
  };
}
