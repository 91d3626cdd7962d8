import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import { getManagedOrganization, type OrganizationAdmin } from "./organization.js";
import { selectStaffPage } from "./queries.js";
import type { StaffMember } from "./schemas.js";

export function listStaff(
  { actor, database }: RequestContext<OrganizationAdmin>,
  query: PageQuery,
): Promise<Page<StaffMember>> {
  return selectStaffPage(database, getManagedOrganization(actor), query);
}
