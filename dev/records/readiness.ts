import type { Readiness, ReadinessTotal, VendorReadiness } from "../../src/api/generated";
import { getToday } from "../../src/utils/calendarDates";

/** Cleared unless `values.failures` has an entry. */
export function buildReadiness(values: Partial<Readiness> = {}): Readiness {
  const { employeeId = "employee-1", facilityId = "facility-1", failures = [] } = values;
  return {
    id: `${employeeId}:${facilityId}`,
    employeeId,
    employeeName: "Marisol Vega",
    portraitId: "portrait-1",
    facilityId,
    facilityName: "Harbor Tower",
    timezone: "America/New_York",
    date: getToday("America/New_York"),
    isCleared: failures.length === 0,
    canEnterNow: failures.length === 0,
    failures,
    hours: [{ startTime: "07:00", endTime: "15:00", isOverride: false, locationNames: [] }],
    assignments: [],
    ...values,
  };
}

export function buildReadinessTotal(values: Partial<ReadinessTotal> = {}): ReadinessTotal {
  return {
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    employeeCount: 24,
    clearedCount: 22,
    unscheduledCount: 0,
    ...values,
  };
}

export function buildVendorReadiness(values: Partial<VendorReadiness> = {}): VendorReadiness {
  return {
    failures: [],
    hasAccessHours: true,
    employeeCount: 1,
    readyCount: 1,
    blockedEmployees: [],
    ...values,
  };
}
