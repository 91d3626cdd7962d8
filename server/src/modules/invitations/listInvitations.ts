import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import { hasEmployee } from "../employees/enrollmentQueries.js";
import { getManagedOrganization, type OrganizationAdmin } from "../staff/organization.js";
import { selectInvitationPage } from "./queries.js";
import type { Invitation, InvitationQuery } from "./schemas.js";

/** Includes expired invitations, so that an admin can send them again. */
export async function listInvitations(
  { actor, database }: RequestContext<OrganizationAdmin>,
  query: InvitationQuery,
): Promise<Page<Invitation>> {
  const organization = getManagedOrganization(actor);
  if (query.employeeId && !(await hasEmployee(database, organization.id, query.employeeId))) {
    throw new NotFoundError("Employee", query.employeeId);
  }
  return selectInvitationPage(database, organization, query);
}
