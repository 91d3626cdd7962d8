import { and, eq, inArray, ne, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type FacilityUserRow, facilityUsers } from "../../db/schema/facilities.js";
import { memberships } from "../../db/schema/memberships.js";
import { users } from "../../db/schema/users.js";
import { type VendorUserRow, vendorUsers } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { Organization } from "./organization.js";
import type { StaffChanges, StaffMember } from "./schemas.js";

const STAFF_ORDER: PageOrder = {
  sortColumn: users.email,
  idColumn: memberships.id,
  direction: "asc",
};

export async function selectStaffPage(
  executor: QueryExecutor,
  organization: Organization,
  query: PageQuery,
): Promise<Page<StaffMember>> {
  const cursorCondition = buildCursorCondition(STAFF_ORDER, query.cursor);
  const rows = await selectStaff(executor, organization, cursorCondition, query.limit + 1);
  return buildPage(rows, query, (row) => row.email);
}

export async function getStaffMemberRow(
  executor: QueryExecutor,
  organization: Organization,
  membershipId: string,
): Promise<StaffMember> {
  const [member] = await selectStaff(executor, organization, eq(memberships.id, membershipId), 1);
  if (!member) throw new NotFoundError("Staff member", membershipId);
  return member;
}

export async function findStaffMemberByEmail(
  executor: QueryExecutor,
  organization: Organization,
  email: string,
): Promise<StaffMember | undefined> {
  const [member] = await selectStaff(executor, organization, eq(users.email, email), 1);
  return member;
}

export async function hasOtherUnlimitedAdmin(
  executor: QueryExecutor,
  organization: Organization,
  membershipId: string,
): Promise<boolean> {
  const condition = and(
    ne(memberships.id, membershipId),
    inArray(memberships.role, ["admin", "vendor_admin"]),
    sql`cardinality(${memberships.locationIds}) = 0`,
  );
  const admins = await selectStaff(executor, organization, condition, 1);
  return admins.length > 0;
}

export async function insertFacilityUser(
  executor: QueryExecutor,
  values: typeof facilityUsers.$inferInsert,
): Promise<FacilityUserRow> {
  return getSingleRow(await executor.insert(facilityUsers).values(values).returning());
}

export async function insertVendorUser(
  executor: QueryExecutor,
  values: typeof vendorUsers.$inferInsert,
): Promise<VendorUserRow> {
  return getSingleRow(await executor.insert(vendorUsers).values(values).returning());
}

export async function updateFacilityUser(
  executor: QueryExecutor,
  membershipId: string,
  changes: StaffChanges,
): Promise<void> {
  await executor.update(facilityUsers).set(changes).where(eq(facilityUsers.id, membershipId));
}

export async function deleteStaffMemberRow(
  executor: QueryExecutor,
  organization: Organization,
  membershipId: string,
): Promise<void> {
  const table = organization.kind === "facility" ? facilityUsers : vendorUsers;
  await executor.delete(table).where(eq(table.id, membershipId));
}

/** A facility's admins and security officers, or a vendor's admins. */
function selectStaff(
  executor: QueryExecutor,
  organization: Organization,
  condition: SQL | undefined,
  limit: number,
): Promise<StaffMember[]> {
  return executor
    .select({
      id: memberships.id,
      userId: users.id,
      fullName: users.fullName,
      email: users.email,
      role: memberships.role,
      locationIds: memberships.locationIds,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.organizationId, organization.id),
        ne(memberships.role, "employee"),
        condition,
      ),
    )
    .orderBy(...buildOrderBy(STAFF_ORDER))
    .limit(limit);
}
