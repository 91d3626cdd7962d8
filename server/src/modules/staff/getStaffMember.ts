import type { RequestContext } from "../../dependencies.js";
import { getManagedOrganization, type OrganizationAdmin } from "./organization.js";
import { getStaffMemberRow } from "./queries.js";
import type { StaffMember } from "./schemas.js";

export function getStaffMember(
  { actor, database }: RequestContext<OrganizationAdmin>,
  membershipId: string,
): Promise<StaffMember> {
  return getStaffMemberRow(database, getManagedOrganization(actor), membershipId);
}
