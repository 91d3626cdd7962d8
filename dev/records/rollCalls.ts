import type { OwnRollCallEntry, RollCall, RollCallEntry } from "../../src/api/generated";

const STARTED_AT = "2027-01-11T15:00:00.000Z";

export function buildRollCallEntry(values: Partial<RollCallEntry> = {}): RollCallEntry {
  return {
    id: "entry-1",
    rollCallId: "roll-call-1",
    employeeId: "employee-1",
    employeeName: "Marisol Vega",
    portraitId: null,
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    locationId: "location-1",
    locationName: "Loading dock",
    isSafe: false,
    markedAt: null,
    markedByName: null,
    ...values,
  };
}

export function buildOwnRollCallEntry(values: Partial<RollCallEntry> = {}): OwnRollCallEntry {
  return {
    ...buildRollCallEntry(values),
    facilityName: "Harbor Tower",
    timezone: "America/New_York",
    startedAt: STARTED_AT,
  };
}

/** A running roll call. Its counts default to those of `values.entries`. */
export function buildRollCall(values: Partial<RollCall> = {}): RollCall {
  const { entries = [buildRollCallEntry()] } = values;
  return {
    id: "roll-call-1",
    facilityId: "facility-1",
    startedAt: STARTED_AT,
    startedByName: "Omar Haddad",
    endedAt: null,
    endedByName: null,
    durationSeconds: null,
    entryCount: entries.length,
    safeCount: entries.filter(({ isSafe }) => isSafe).length,
    entries,
    ...values,
  };
}

export function buildEndedRollCall(values: Partial<RollCall> = {}): RollCall {
  return buildRollCall({
    endedAt: "2027-01-11T15:08:24.000Z",
    endedByName: "Dana Reyes",
    durationSeconds: 504,
    ...values,
  });
}
