import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { rateLimits } from "../../db/schema/infrastructure.js";
import { type MembershipRow, memberships } from "../../db/schema/memberships.js";
import {
  sessions,
  type SignInCodeRow,
  signInCodes,
  type UserRow,
  users,
} from "../../db/schema/users.js";
import type { UserActor } from "./actor.js";

export type MembershipSummary = Omit<MembershipRow, "userId">;

interface ActiveSession extends UserActor {
  expiresAt: Date;
  memberships: MembershipSummary[];
}

const selectActiveSession = definePreparedQuery("select_active_session", (executor) =>
  executor
    .select({
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
      userId: users.id,
      email: users.email,
      fullName: users.fullName,
      locale: users.locale,
      memberships: sql<MembershipSummary[]>`(
        select coalesce(json_agg(json_build_object(
          'id', ${memberships.id},
          'role', ${memberships.role},
          'organizationId', ${memberships.organizationId},
          'locationIds', ${memberships.locationIds}
        )), '[]')
        from ${memberships} where ${memberships.userId} = ${users.id}
      )`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("currentTime")),
      ),
    ),
);

export async function findActiveSession(
  executor: QueryExecutor,
  tokenHash: string,
  currentTime: Date,
): Promise<ActiveSession | undefined> {
  const [session] = await selectActiveSession(executor, { tokenHash, currentTime });
  return session;
}

export async function insertSession(
  executor: QueryExecutor,
  values: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(values);
}

export async function updateSessionExpiry(
  executor: QueryExecutor,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await executor.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
}

export async function deleteSession(executor: QueryExecutor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function upsertUser(
  executor: QueryExecutor,
  values: typeof users.$inferInsert,
): Promise<UserRow> {
  const rows = await executor
    .insert(users)
    .values(values)
    .onConflictDoUpdate({ target: users.email, set: { email: values.email } })
    .returning();
  return getSingleRow(rows);
}

export async function insertSignInCode(
  executor: QueryExecutor,
  values: typeof signInCodes.$inferInsert,
): Promise<SignInCodeRow> {
  return getSingleRow(await executor.insert(signInCodes).values(values).returning());
}

export function lockValidSignInCodes(
  executor: QueryExecutor,
  email: string,
  currentTime: Date,
): Promise<SignInCodeRow[]> {
  return executor
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, currentTime)))
    .orderBy(signInCodes.id)
    .for("update");
}

export async function incrementFailedAttempts(
  executor: QueryExecutor,
  email: string,
): Promise<void> {
  await executor
    .update(signInCodes)
    .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1` })
    .where(eq(signInCodes.email, email));
}

export async function deleteSignInCode(executor: QueryExecutor, codeId: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCodesByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredAuthRows(
  executor: QueryExecutor,
  currentTime: Date,
): Promise<void> {
  await executor.delete(signInCodes).where(lte(signInCodes.expiresAt, currentTime));
  await executor.delete(sessions).where(lte(sessions.expiresAt, currentTime));
  await executor.delete(rateLimits).where(lte(rateLimits.expire, currentTime.getTime()));
}
