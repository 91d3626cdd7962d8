import type { EmployeeRow } from "../../src/db/schema/employees.js";
import type { LocationRow } from "../../src/db/schema/locations.js";
import { visits } from "../../src/db/schema/visits.js";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/utils/durations.js";
import { toDate } from "../../src/utils/zonedTime.js";
import { findEmployee } from "./findEmployee.js";
import { getRelativeDate, type SeedContext } from "./SeedContext.js";
import type { SeededFacility } from "./seedFacility.js";
import { TEST_LOGINS } from "./testLogins.js";

const HISTORY_DAY_COUNT = 45;
const REGULAR_VISITORS = [
  "Marisol Vega",
  "Jonas Weber",
  "Aisha Bello",
  "Tom Becker",
  "Priya Nair",
  "Luis Romero",
  "Grace Okafor",
];

const MINUTES_ON_SITE = {
  "Priya Nair": 25,
  "Jonas Weber": 70,
  "María de los Ángeles Fernández-Castellanos": 95,
  "Grace Okafor": 150,
  "Luis Romero": 260,
  "Kofi Mensah": 15 * 60,
};

type NewVisit = typeof visits.$inferInsert;

export async function seedVisits(
  context: SeedContext,
  { loadingDock, lobby }: SeededFacility,
  employees: EmployeeRow[],
): Promise<void> {
  const pastVisits = REGULAR_VISITORS.flatMap((fullName, visitorIndex) =>
    buildVisitHistory(
      context,
      findEmployee(employees, fullName),
      visitorIndex % 2 === 0 ? loadingDock : lobby,
      visitorIndex,
    ),
  );
  const openVisits = Object.entries(MINUTES_ON_SITE).map(([fullName, minutes], visitorIndex) =>
    buildGrantedVisit(
      findEmployee(employees, fullName),
      visitorIndex % 2 === 0 ? loadingDock : lobby,
      addMilliseconds(context.currentTime, -minutes * MINUTE_MS),
    ),
  );
  const deniedVisits = buildDeniedVisits(context, employees, lobby);
  await context.transaction.insert(visits).values([...pastVisits, ...openVisits, ...deniedVisits]);
}

/** Two denied alarms and two denied requests. None is undecided, so the desk starts empty. */
function buildDeniedVisits(
  context: SeedContext,
  employees: EmployeeRow[],
  location: LocationRow,
): NewVisit[] {
  function buildDenial(fullName: string, hoursAgo: number, values: Partial<NewVisit>): NewVisit {
    const decidedAt = addMilliseconds(context.currentTime, -hoursAgo * HOUR_MS);
    const employee = findEmployee(employees, fullName);
    return { ...buildDecidedVisit(employee, location, decidedAt), ...values, state: "denied" };
  }

  return [
    buildDenial("Andre Cole", 0.5, {
      denyReason: "Your company’s insurance has expired",
      failures: [
        { code: "vendor_locked" },
        {
          code: "document_expired",
          ownerType: "vendor",
          documentType: "general_liability",
          expiresOn: getRelativeDate(context, -2),
        },
      ],
    }),
    buildDenial("Ivy Chen", 27, {
      denyReasonCode: "not_expected",
      failures: [{ code: "vendor_suspended" }, { code: "outside_access_window", allowedHours: [] }],
    }),
    buildDenial("Hana Sato", 74, { denyReasonCode: "not_at_desk", proximity: "outside" }),
    buildDenial("Ben Carter", 168, { denyReasonCode: "photo_mismatch" }),
  ];
}

function buildVisitHistory(
  { startOfToday }: SeedContext,
  employee: EmployeeRow,
  location: LocationRow,
  visitorIndex: number,
): NewVisit[] {
  const history: NewVisit[] = [];
  for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo += 1) {
    const day = startOfToday.subtract({ days: daysAgo });
    // A repeatable number from 0 to 96 that varies attendance, arrival and duration.
    const variation = (daysAgo * 31 + visitorIndex * 57) % 97;
    if (variation > (day.dayOfWeek > 5 ? 25 : 80)) continue;

    const decidedAt = toDate(day.add({ hours: 7, minutes: variation }));
    history.push({
      ...buildGrantedVisit(employee, location, decidedAt),
      state: variation % 5 === 0 ? "auto_checked_out" : "checked_out",
      checkOutAt: addMilliseconds(decidedAt, (480 - variation * 4) * MINUTE_MS),
    });
  }
  return history;
}

function buildGrantedVisit(
  employee: EmployeeRow,
  location: LocationRow,
  decidedAt: Date,
): NewVisit {
  return {
    ...buildDecidedVisit(employee, location, decidedAt),
    state: "granted",
    credentials: [
      { ownerType: "vendor", documentType: "general_liability", expiresOn: null },
      { ownerType: "employee", documentType: "photo_id", expiresOn: null },
    ],
    matchedHours: { startTime: "00:00", endTime: "00:00", isOverride: false },
    isAutoCheckOutEnabled: true,
  };
}

function buildDecidedVisit(
  employee: EmployeeRow,
  location: LocationRow,
  decidedAt: Date,
): Omit<NewVisit, "state"> {
  return {
    facilityId: location.facilityId,
    locationId: location.id,
    vendorId: employee.vendorId,
    employeeId: employee.id,
    groupId: employee.groupId,
    portraitId: employee.portraitId,
    proximity: "inside",
    requestedAt: addMilliseconds(decidedAt, -MINUTE_MS),
    decidedAt,
    decidedByName: TEST_LOGINS.security.fullName,
  };
}
