import type { Database } from "../../src/db/client.js";
import type { EmployeeRow } from "../../src/db/schema/employees.js";
import type { FileGateway } from "../../src/gateways/files/FileGateway.js";
import { recomputeVendorLocks } from "../../src/modules/lockout/recomputeVendorLocks.js";
import { toZonedDateTime } from "../../src/utils/zonedTime.js";
import { SAMPLE_VENDORS } from "./sampleVendors.js";
import { seedAuditEvents } from "./seedAuditEvents.js";
import { seedBookings } from "./seedBookings.js";
import { SAMPLE_TIMEZONE, seedFacility } from "./seedFacility.js";
import { seedReports } from "./seedReports.js";
import { seedRollCall } from "./seedRollCall.js";
import { seedVendor } from "./seedVendor.js";
import { seedVisits } from "./seedVisits.js";

/** Inserts the sample facility and its records, dated relative to `currentTime`. */
export function seedSampleData(
  database: Database,
  fileGateway: FileGateway,
  currentTime: Date,
): Promise<void> {
  const startOfToday = toZonedDateTime(currentTime, SAMPLE_TIMEZONE).startOfDay();

  return database.transaction(async (transaction) => {
    const context = { transaction, fileGateway, currentTime, startOfToday };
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
  });
}
