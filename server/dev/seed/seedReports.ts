import { savedReports } from "../../src/db/schema/reports.js";
import { DELIVERY_HOUR, getNextRunDate } from "../../src/modules/reports/deliverySchedule.js";
import { buildDefinition } from "../../src/modules/reports/reportDefinition.js";
import type { NewReport } from "../../src/modules/reports/schemas.js";
import { toDate } from "../../src/utils/zonedTime.js";
import type { SeedContext } from "./SeedContext.js";
import type { SeededFacility } from "./seedFacility.js";
import { TEST_LOGINS } from "./testLogins.js";

export async function seedReports(
  { transaction, currentTime, startOfToday }: SeedContext,
  { facility, loadingDock }: SeededFacility,
): Promise<void> {
  const yesterday = startOfToday.subtract({ days: 1 }).with({ hour: DELIVERY_HOUR });
  const sampleReports: (NewReport & { lastDeliveredAt?: Date })[] = [
    {
      name: "Weekly hours",
      period: "weekly",
      columns: ["employee", "checkedIn", "hours"],
      recipients: [TEST_LOGINS.admin.email],
      lastDeliveredAt: toDate(yesterday.subtract({ days: yesterday.dayOfWeek - 1 })),
    },
    {
      name: "Monthly hours",
      period: "monthly",
      filters: { outcomes: ["granted"] },
      columns: ["employee", "checkedIn", "checkedOut", "hours", "vendor"],
      recipients: ["billing@example.com"],
      lastDeliveredAt: toDate(yesterday.with({ day: 1 })),
    },
    {
      name: "At the dock now",
      period: "realtime",
      filters: { locationIds: [loadingDock.id] },
      columns: ["employee", "vendor", "checkedIn", "hours", "dock", "elevator"],
    },
    {
      name: "Turned away",
      period: "monthly",
      filters: { outcomes: ["denied", "alarm"] },
      columns: ["employee", "checkedIn", "vendor", "reason", "decidedBy"],
    },
  ];

  await transaction.insert(savedReports).values(
    sampleReports.map(({ recipients = [], lastDeliveredAt, ...input }) => ({
      ...buildDefinition(input),
      facilityId: facility.id,
      lastOwnerLocationIds: [],
      recipients,
      nextRunDate: getNextRunDate({ ...input, recipients }, facility.timezone, currentTime),
      lastDeliveredAt,
    })),
  );
}
