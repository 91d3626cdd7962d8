import { z } from "zod";
import type { Dependencies } from "../../dependencies.js";
import {
  getFacilityAdminRoom,
  getFacilityStaffRoom,
  getLimitedStaffRoom,
  getMembershipRoom,
  getSessionRoom,
  getUnlimitedStaffRoom,
  getUserRoom,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import type { Actor, FacilityActor } from "./actor.js";
import { authenticateToken } from "./authenticateToken.js";
import { hasLocationLimit } from "./locationLimit.js";
import { resolveActor } from "./resolveActor.js";

const credentialsSchema = z.object({ token: z.string(), membershipId: z.string().nullish() });

/** Returns the rooms of a socket. A client never chooses its own. */
export async function authenticateSocket(
  dependencies: Pick<Dependencies, "database" | "clock">,
  handshakeAuth: unknown,
): Promise<string[]> {
  const credentials = credentialsSchema.safeParse(handshakeAuth).data;
  const identity = await authenticateToken(dependencies, credentials?.token);

  const userRooms = [getUserRoom(identity.user.userId), getSessionRoom(identity.user.sessionId)];
  if (identity.memberships.length === 0 && !credentials?.membershipId) return userRooms;

  const actor = resolveActor(identity, credentials?.membershipId ?? undefined);
  return [...userRooms, getMembershipRoom(actor.membershipId), ...listRoleRooms(actor)];
}

function listRoleRooms(actor: Actor): string[] {
  switch (actor.role) {
    case "admin":
      return [getFacilityAdminRoom(actor.facilityId), ...listStaffRooms(actor)];
    case "security":
      return listStaffRooms(actor);
    case "vendor_admin":
      return [getVendorAdminRoom(actor.vendorId)];
    case "employee":
      return [getVendorEmployeeRoom(actor.vendorId)];
  }
}

function listStaffRooms(actor: FacilityActor): string[] {
  const locationRooms = hasLocationLimit(actor)
    ? actor.locationIds.map(getLimitedStaffRoom)
    : [getUnlimitedStaffRoom(actor.facilityId)];
  return [getFacilityStaffRoom(actor.facilityId), ...locationRooms];
}
