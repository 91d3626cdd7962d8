import type { InvitationRow } from "../../db/schema/invitations.js";
import type { Organization } from "../staff/organization.js";

export function getInvitingOrganization({ id, facilityId, vendorId }: InvitationRow): Organization {
  if (facilityId) return { kind: "facility", id: facilityId };
  if (vendorId) return { kind: "vendor", id: vendorId };
  throw new Error(`Invitation ${id} has neither facilityId nor vendorId`);
}
