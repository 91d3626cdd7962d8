import type { EmployeeRow } from "../../src/db/schema/employees.js";
import { resources } from "../../src/db/schema/locations.js";
import { bookings } from "../../src/db/schema/schedule.js";
import { toDate } from "../../src/utils/zonedTime.js";
import { findEmployee } from "./findEmployee.js";
import { insertRow, type SeedContext } from "./SeedContext.js";
import type { SeededFacility } from "./seedFacility.js";

const BOOKED_DAY_COUNT = 3;

const SAMPLE_RESOURCES = [
  {
    kind: "dock",
    label: "Bay 1",
    dailyBookings: [
      ["Priya Nair", "08:00", "09:30"],
      ["Grace Okafor", "11:30", "13:30"],
    ],
  },
  {
    kind: "dock",
    label: "Bay 2",
    dailyBookings: [
      ["Marisol Vega", "09:30", "11:00"],
      ["Tom Becker", "13:00", "15:00"],
    ],
  },
  {
    kind: "elevator",
    label: "Freight B",
    dailyBookings: [
      ["Priya Nair", "09:00", "10:00"],
      ["Marisol Vega", "10:00", "10:45"],
      ["Tom Becker", "14:00", "15:00"],
    ],
  },
] as const;

export async function seedBookings(
  context: SeedContext,
  { loadingDock }: SeededFacility,
  employees: EmployeeRow[],
): Promise<void> {
  for (const { kind, label, dailyBookings } of SAMPLE_RESOURCES) {
    const resource = await insertRow(context, resources, {
      locationId: loadingDock.id,
      kind,
      label,
    });

    for (let dayOffset = 0; dayOffset < BOOKED_DAY_COUNT; dayOffset += 1) {
      const day = context.startOfToday.add({ days: dayOffset });
      await context.transaction.insert(bookings).values(
        dailyBookings.map(([fullName, startTime, endTime]) => ({
          resourceId: resource.id,
          employeeId: findEmployee(employees, fullName).id,
          start: toDate(day.withPlainTime(startTime)),
          end: toDate(day.withPlainTime(endTime)),
        })),
      );
    }
  }
}
