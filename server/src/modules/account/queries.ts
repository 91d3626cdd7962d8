import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { facilities } from "../../db/schema/facilities.js";
import { invitations } from "../../db/schema/invitations.js";
import { memberships } from "../../db/schema/memberships.js";
import { type UserRow, users } from "../../db/schema/users.js";
import { vendors } from "../../db/schema/vendors.js";
import type { AccountChanges, Membership, PendingInvitation } from "./schemas.js";

const organizationName = sql<string>`coalesce(${facilities.name}, ${vendors.name})`;

export function selectMemberships(executor: QueryExecutor, userId: string): Promise<Membership[]> {
  return executor
    .select({
      id: memberships.id,
      role: memberships.role,
      organizationId: memberships.organizationId,
      organizationName,
      timezone: facilities.timezone,
      locationIds: memberships.locationIds,
    })
    .from(memberships)
    .leftJoin(facilities, eq(facilities.id, memberships.organizationId))
    .leftJoin(vendors, eq(vendors.id, memberships.organizationId))
    .where(eq(memberships.userId, userId))
    .orderBy(organizationName, memberships.role);
}

export async function selectStaffMemberships(
  executor: QueryExecutor,
  userId: string,
): Promise<Membership[]> {
  const userMemberships = await selectMemberships(executor, userId);
  return userMemberships.filter(({ role }) => role !== "employee");
}

export async function getMembership(
  executor: QueryExecutor,
  userId: string,
  membershipId: string,
): Promise<Membership> {
  const userMemberships = await selectMemberships(executor, userId);
  return getSingleRow(userMemberships.filter(({ id }) => id === membershipId));
}

/** The users who hold any role in the facility or vendor. */
export async function selectMemberUserIds(
  executor: QueryExecutor,
  organizationId: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.organizationId, organizationId));
  return rows.flatMap(({ userId }) => userId ?? []);
}

export function selectUsersByEmail(executor: QueryExecutor, emails: string[]): Promise<UserRow[]> {
  return executor.select().from(users).where(inArray(users.email, emails));
}

export function selectPendingInvitations(
  executor: QueryExecutor,
  email: string,
  currentTime: Date,
): Promise<PendingInvitation[]> {
  return executor
    .select({
      id: invitations.id,
      role: invitations.role,
      organizationName,
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .leftJoin(facilities, eq(facilities.id, invitations.facilityId))
    .leftJoin(vendors, eq(vendors.id, invitations.vendorId))
    .where(and(eq(invitations.email, email), gt(invitations.expiresAt, currentTime)))
    .orderBy(invitations.createdAt);
}

export async function updateUserRow(
  executor: QueryExecutor,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}

/** Sessions, push tokens, staff memberships and notifications are deleted by cascade. */
export async function deleteUserRow(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
