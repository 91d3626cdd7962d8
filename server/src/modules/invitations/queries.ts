import { and, eq, gt, inArray, isNull, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type InvitationRow, invitations } from "../../db/schema/invitations.js";
import { NotFoundError } from "../../errors.js";
import type { Organization } from "../staff/organization.js";
import type { InvitationQuery } from "./schemas.js";

const INVITATION_ORDER: PageOrder = {
  sortColumn: invitations.createdAt,
  idColumn: invitations.id,
  direction: "desc",
};

export async function selectInvitationPage(
  executor: QueryExecutor,
  organization: Organization,
  query: InvitationQuery,
): Promise<Page<InvitationRow>> {
  const { employeeId, cursor, limit } = query;
  const rows = await executor
    .select()
    .from(invitations)
    .where(
      and(
        buildInvitationScope(organization),
        employeeId ? eq(invitations.employeeId, employeeId) : isNull(invitations.employeeId),
        buildCursorCondition(INVITATION_ORDER, cursor),
      ),
    )
    .orderBy(...buildOrderBy(INVITATION_ORDER))
    .limit(limit + 1);
  return buildPage(rows, query, (row) => row.createdAt);
}

export async function getSentInvitation(
  executor: QueryExecutor,
  organization: Organization,
  invitationId: string,
): Promise<InvitationRow> {
  const rows = await executor
    .select()
    .from(invitations)
    .where(and(eq(invitations.id, invitationId), buildInvitationScope(organization)));
  return requireInvitation(rows, invitationId);
}

export async function getReceivedInvitation(
  executor: QueryExecutor,
  email: string,
  invitationId: string,
  currentTime: Date,
): Promise<InvitationRow> {
  const rows = await executor
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.id, invitationId),
        eq(invitations.email, email),
        gt(invitations.expiresAt, currentTime),
      ),
    );
  return requireInvitation(rows, invitationId);
}

export function insertInvitations(
  executor: QueryExecutor,
  values: (typeof invitations.$inferInsert)[],
): Promise<InvitationRow[]> {
  return executor.insert(invitations).values(values).returning();
}

/** Throws NotFoundError when a concurrent request has accepted or revoked the invitation. */
export async function deleteInvitation(
  executor: QueryExecutor,
  invitationId: string,
): Promise<void> {
  const rows = await executor
    .delete(invitations)
    .where(eq(invitations.id, invitationId))
    .returning();
  requireInvitation(rows, invitationId);
}

export async function deleteStaffInvitation(
  executor: QueryExecutor,
  organization: Organization,
  email: string,
): Promise<void> {
  await executor
    .delete(invitations)
    .where(
      and(
        buildInvitationScope(organization),
        eq(invitations.email, email),
        isNull(invitations.employeeId),
      ),
    );
}

export function deleteEmployeeInvitations(
  executor: QueryExecutor,
  employeeIds: string[],
): Promise<InvitationRow[]> {
  return executor
    .delete(invitations)
    .where(inArray(invitations.employeeId, employeeIds))
    .returning();
}

export function deleteSentInvitations(
  executor: QueryExecutor,
  organization: Organization,
): Promise<InvitationRow[]> {
  return executor.delete(invitations).where(buildInvitationScope(organization)).returning();
}

export function deleteReceivedInvitations(
  executor: QueryExecutor,
  email: string,
): Promise<InvitationRow[]> {
  return executor.delete(invitations).where(eq(invitations.email, email)).returning();
}

function buildInvitationScope({ kind, id }: Organization): SQL {
  return eq(kind === "facility" ? invitations.facilityId : invitations.vendorId, id);
}

function requireInvitation([invitation]: InvitationRow[], invitationId: string): InvitationRow {
  if (!invitation) throw new NotFoundError("Invitation", invitationId, "invitation_not_found");
  return invitation;
}
