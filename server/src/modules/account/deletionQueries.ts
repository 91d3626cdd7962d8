import { and, eq, isNull, ne, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { accessOverrides } from "../../db/schema/accessOverrides.js";
import { auditEvents } from "../../db/schema/auditEvents.js";
import { type EmployeeRow, employees } from "../../db/schema/employees.js";
import { memberships } from "../../db/schema/memberships.js";
import { users } from "../../db/schema/users.js";
import { vendors, vendorUsers } from "../../db/schema/vendors.js";
import { visits } from "../../db/schema/visits.js";
import type { UserActor } from "../auth/actor.js";
import { replaceRollCallNames } from "../rollCalls/replaceRollCallNames.js";

/** Employees count only while they are enabled and have an account. */
export async function hasOtherMembers(
  executor: QueryExecutor,
  organizationId: string,
  userId: string,
): Promise<boolean> {
  const members = await executor
    .select({ id: memberships.id })
    .from(memberships)
    .leftJoin(employees, eq(employees.id, memberships.id))
    .where(
      and(
        eq(memberships.organizationId, organizationId),
        ne(memberships.userId, userId),
        isNull(employees.disabledAt),
      ),
    )
    .limit(1);
  return members.length > 0;
}

/** Returns every employee record that had `email`, linked to the account or not. */
export function clearEmployeeEmails(
  executor: QueryExecutor,
  email: string,
): Promise<EmployeeRow[]> {
  return executor
    .update(employees)
    .set({ email: null })
    .where(eq(employees.email, email))
    .returning();
}

/** The contact becomes another admin's address, or empty text when the vendor has no other admin. */
export async function replaceVendorContacts(
  executor: QueryExecutor,
  { userId, email }: UserActor,
): Promise<void> {
  const otherAdminEmail = executor
    .select({ email: users.email })
    .from(vendorUsers)
    .innerJoin(users, eq(users.id, vendorUsers.userId))
    .where(and(eq(vendorUsers.vendorId, vendors.id), ne(users.id, userId)))
    .orderBy(users.createdAt)
    .limit(1);
  await executor
    .update(vendors)
    .set({ contactEmail: sql`coalesce(${otherAdminEmail}, '')` })
    .where(eq(vendors.contactEmail, email));
}

/** Covers every column that stores `getDisplayName`, which is the address of a user without a name. */
export async function replaceDisplayNames(
  executor: QueryExecutor,
  email: string,
  name: string,
): Promise<void> {
  await executor
    .update(auditEvents)
    .set({ actorName: name })
    .where(eq(auditEvents.actorName, email));
  await executor
    .update(auditEvents)
    .set({ subjectName: name })
    .where(eq(auditEvents.subjectName, email));
  await executor.update(visits).set({ decidedByName: name }).where(eq(visits.decidedByName, email));
  await executor
    .update(accessOverrides)
    .set({ createdByName: name })
    .where(eq(accessOverrides.createdByName, email));
  await replaceRollCallNames(executor, email, name);
}
