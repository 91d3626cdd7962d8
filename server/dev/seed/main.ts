import { inArray } from "drizzle-orm";
import { migrateDatabase } from "../../src/db/migrateDatabase.js";
import type { EmployeeRow } from "../../src/db/schema/employees.js";
import { users } from "../../src/db/schema/users.js";
import { DiskFileGateway } from "../../src/gateways/files/DiskFileGateway.js";
import { createLogger } from "../../src/logger.js";
import { recomputeVendorLocks } from "../../src/modules/lockout/recomputeVendorLocks.js";
import { toZonedDateTime } from "../../src/utils/zonedTime.js";
import { devConfig } from "../devConfig.js";
import { openDevDatabase } from "../openDevDatabase.js";
import { printQrTokens } from "../printQrTokens.js";
import { SAMPLE_VENDORS } from "./sampleVendors.js";
import { seedAuditEvents } from "./seedAuditEvents.js";
import { seedBookings } from "./seedBookings.js";
import type { SeedContext } from "./SeedContext.js";
import { SAMPLE_TIMEZONE, seedFacility } from "./seedFacility.js";
import { seedReports } from "./seedReports.js";
import { seedRollCall } from "./seedRollCall.js";
import { seedVendor } from "./seedVendor.js";
import { seedVisits } from "./seedVisits.js";
import { TEST_LOGINS } from "./testLogins.js";

async function seedSampleData(context: SeedContext): Promise<void> {
  const seededFacility = await seedFacility(context);
  const employees: EmployeeRow[] = [];
  for (const sampleVendor of SAMPLE_VENDORS) {
    employees.push(...(await seedVendor(context, seededFacility, sampleVendor)));
  }
  await seedBookings(context, seededFacility, employees);
  await seedReports(context, seededFacility);
  await seedVisits(context, seededFacility, employees);
  await seedRollCall(context, seededFacility);
  await seedAuditEvents(context, seededFacility);
  await recomputeVendorLocks(
    { ...context, emitAfterCommit: () => undefined },
    { facilityId: seededFacility.facility.id },
  );
}

const database = await openDevDatabase(createLogger("warn"));
await migrateDatabase(database);

const testEmails = Object.values(TEST_LOGINS).map(({ email }) => email);
if ((await database.$count(users, inArray(users.email, testEmails))) > 0) {
  console.log("A test login already exists, so no sample data was added.");
} else {
  const currentTime = new Date();
  await database.transaction((transaction) =>
    seedSampleData({
      transaction,
      currentTime,
      fileGateway: new DiskFileGateway(devConfig.STORAGE_DIRECTORY),
      startOfToday: toZonedDateTime(currentTime, SAMPLE_TIMEZONE).startOfDay(),
    }),
  );
  console.log("Added the sample facility. `npm run dev` prints the code for each sign-in.");
}
console.table(TEST_LOGINS);
await printQrTokens(database);
await database.$client.end();
