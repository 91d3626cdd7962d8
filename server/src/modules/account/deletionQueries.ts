import { and, eq, isNull, ne, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { type EmployeeRow, employees } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { memberships } from "../../db/schema/memberships.js";
import { users } from "../../db/schema/users.js";
import { vendors, vendorUsers } from "../../db/schema/vendors.js";
import type { UserActor } from "../auth/actor.js";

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

/** Returns the employees that were enabled. */
export function disableAllEmployees(
  executor: QueryExecutor,
  vendorId: string,
  disabledAt: Date,
): Promise<EmployeeRow[]> {
  return executor
    .update(employees)
    .set({ disabledAt })
    .where(and(eq(employees.vendorId, vendorId), isNull(employees.disabledAt)))
    .returning();
}

export async function disableAllLocations(
  executor: QueryExecutor,
  facilityId: string,
): Promise<void> {
  await executor
    .update(locations)
    .set({ active: false })
    .where(eq(locations.facilityId, facilityId));
}
