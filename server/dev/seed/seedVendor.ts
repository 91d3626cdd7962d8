import { facilityVendors } from "../../src/db/schema/approvals.js";
import { type EmployeeRow, groups } from "../../src/db/schema/employees.js";
import { accessWindows } from "../../src/db/schema/schedule.js";
import { users } from "../../src/db/schema/users.js";
import { type VendorRow, vendors, vendorUsers } from "../../src/db/schema/vendors.js";
import { generateInviteCode } from "../../src/utils/secrets.js";
import { type SampleVendor, TEST_VENDOR } from "./sampleVendors.js";
import { getRelativeDate, insertRow, type SeedContext } from "./SeedContext.js";
import { seedDocument } from "./seedDocuments.js";
import { seedEmployee } from "./seedEmployee.js";
import type { SeededFacility } from "./seedFacility.js";
import { TEST_LOGINS } from "./testLogins.js";

/** Returns the vendor's employees. */
export async function seedVendor(
  context: SeedContext,
  { facility, loadingDock, lobby }: SeededFacility,
  sample: SampleVendor,
): Promise<EmployeeRow[]> {
  const { name, status, reason, accessHours } = sample;
  const createdAt = context.currentTime;
  const vendor = await insertRow(context, vendors, {
    name,
    contactEmail: "office@example.com",
    inviteCode: generateInviteCode(),
    createdAt,
  });
  const link = { facilityId: facility.id, vendorId: vendor.id };

  await insertRow(context, facilityVendors, { ...link, status, reason, updatedAt: createdAt });
  await seedInsurance(context, facility.id, vendor, sample);

  if (sample === TEST_VENDOR) {
    const user = await insertRow(context, users, { ...TEST_LOGINS.vendor_admin, createdAt });
    await insertRow(context, vendorUsers, { vendorId: vendor.id, userId: user.id });
  }
  if (accessHours) {
    for (const { id: locationId } of [loadingDock, lobby]) {
      await insertRow(context, accessWindows, {
        ...link,
        ...accessHours,
        locationId,
        fromDate: getRelativeDate(context, -60),
      });
    }
  }

  const group = await insertRow(context, groups, { vendorId: vendor.id, name: sample.groupName });
  const employees: EmployeeRow[] = [];
  for (const sampleEmployee of sample.employees) {
    employees.push(await seedEmployee(context, facility.id, group, sampleEmployee));
  }
  return employees;
}

/** An expired certificate comes with a renewal that awaits review. */
async function seedInsurance(
  context: SeedContext,
  facilityId: string,
  vendor: VendorRow,
  { status, insuranceDaysLeft, compensationDaysLeft }: SampleVendor,
): Promise<void> {
  const owner = { facilityId, vendorId: vendor.id, ownerId: vendor.id, ownerName: vendor.name };
  await seedDocument(context, {
    ...owner,
    type: "general_liability",
    daysLeft: insuranceDaysLeft,
    status: status === "pending" ? "submitted" : "approved",
  });
  if (insuranceDaysLeft < 0) {
    await seedDocument(context, {
      ...owner,
      type: "general_liability",
      daysLeft: insuranceDaysLeft + 365,
      status: "submitted",
    });
  }
  if (compensationDaysLeft) {
    await seedDocument(context, {
      ...owner,
      type: "workers_compensation",
      daysLeft: compensationDaysLeft,
      status: "approved",
    });
  }
}
