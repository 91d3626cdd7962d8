import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { employees } from "../../db/schema/employees.js";
import { type FacilityRole, facilityUsers } from "../../db/schema/facilities.js";
import { vendorUsers } from "../../db/schema/vendors.js";

export interface Recipient {
  userId: string;
  membershipId: string;
}

interface StaffRecipient extends Recipient {
  role: FacilityRole;
}

interface StaffFilter {
  facilityId: string;
  role?: FacilityRole;
  /** Leaves out staff whose location limit excludes this location. */
  locationId?: string;
}

const selectStaff = definePreparedQuery("select_staff_recipients", (executor) => {
  const { locationIds } = facilityUsers;
  const locationId = sql`${sql.placeholder("locationId")}::uuid`;
  return executor
    .select({
      userId: facilityUsers.userId,
      membershipId: facilityUsers.id,
      role: facilityUsers.role,
    })
    .from(facilityUsers)
    .where(
      and(
        eq(facilityUsers.facilityId, sql.placeholder("facilityId")),
        sql`(${locationId} is null or ${locationIds} = '{}' or ${locationId} = any(${locationIds}))`,
      ),
    );
});

export async function selectStaffRecipients(
  executor: QueryExecutor,
  { facilityId, role, locationId }: StaffFilter,
): Promise<StaffRecipient[]> {
  const staff = await selectStaff(executor, { facilityId, locationId });
  return staff.filter((recipient) => role === undefined || recipient.role === role);
}

export function selectVendorAdminRecipients(
  executor: QueryExecutor,
  vendorId: string,
): Promise<Recipient[]> {
  return executor
    .select({ userId: vendorUsers.userId, membershipId: vendorUsers.id })
    .from(vendorUsers)
    .where(eq(vendorUsers.vendorId, vendorId));
}

/** Leaves out employees without an account. */
export function selectEmployeeRecipients(
  executor: QueryExecutor,
  employeeIds: string[],
): Promise<Recipient[]> {
  return executor
    .select({ userId: sql<string>`${employees.userId}`, membershipId: employees.id })
    .from(employees)
    .where(and(inArray(employees.id, employeeIds), isNotNull(employees.userId)));
}
