import { eq } from "drizzle-orm";
import { facilityEmployees } from "../../src/db/schema/approvals.js";
import {
  type EmployeeRow,
  employees,
  type GroupRow,
  portraits,
} from "../../src/db/schema/employees.js";
import { users } from "../../src/db/schema/users.js";
import { drawPortrait } from "./drawPortrait.js";
import type { SampleEmployee } from "./sampleVendors.js";
import { insertRow, type SeedContext, storeFile } from "./SeedContext.js";
import { seedDocument } from "./seedDocuments.js";
import { TEST_LOGINS } from "./testLogins.js";

export async function seedEmployee(
  context: SeedContext,
  facilityId: string,
  group: GroupRow,
  sample: SampleEmployee,
): Promise<EmployeeRow> {
  const { fullName, status = "approved", photoIdDaysLeft = 900, backgroundCheckDaysLeft } = sample;
  const { transaction, currentTime: createdAt } = context;
  const { vendorId } = group;

  const isTestLogin = fullName === TEST_LOGINS.employee.fullName;
  const user = isTestLogin
    ? await insertRow(context, users, { ...TEST_LOGINS.employee, createdAt })
    : null;
  const employee = await insertRow(context, employees, {
    vendorId,
    fullName,
    groupId: group.id,
    userId: user?.id,
    email: user?.email,
    createdAt,
  });

  const { id: portraitId } = await insertRow(context, portraits, {
    employeeId: employee.id,
    filePath: await storeFile(context, await drawPortrait(fullName, 800)),
    thumbnailPath: await storeFile(context, await drawPortrait(fullName, 192)),
    createdAt,
  });
  await transaction.update(employees).set({ portraitId }).where(eq(employees.id, employee.id));

  await insertRow(context, facilityEmployees, {
    facilityId,
    employeeId: employee.id,
    status,
    reason: status === "rejected" ? "We could not match the portrait to the ID" : null,
    updatedAt: createdAt,
  });
  const owner = { facilityId, vendorId, ownerId: employee.id, ownerName: fullName };
  await seedDocument(context, {
    ...owner,
    type: "photo_id",
    daysLeft: photoIdDaysLeft,
    status: status === "pending" ? "submitted" : status,
  });
  if (backgroundCheckDaysLeft) {
    await seedDocument(context, {
      ...owner,
      type: "criminal_record",
      daysLeft: backgroundCheckDaysLeft,
      status: "approved",
    });
  }
  return { ...employee, portraitId };
}
