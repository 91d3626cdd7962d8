import fc from "fast-check";
import { expect, it } from "vitest";
import { createEmployeeDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { clock } from "../support/testServer.js";

const TEST_TIMEOUT_MS = 120_000;

/** Favors `passingValue`, so that many scenarios pass every check. */
function buildBiasedArbitrary(passingValue, otherValues) {
  return fc.oneof({ arbitrary: fc.constant(passingValue), weight: 7 }, otherValues);
}

// New York changes to daylight-saving time on March 14, 2027.
const dateArbitrary = fc.integer({ min: 11, max: 16 }).map((day) => `2027-03-${day}`);
const instantArbitrary = fc
  .nat({ max: 4 * 48 })
  .map((halfHourCount) => new Date(Date.UTC(2027, 2, 12, 0, halfHourCount * 30)).toISOString());
const timeArbitrary = fc.constantFrom("00:00", "02:30", "06:00", "15:00", "22:00");

const scenarioArbitrary = fc.record({
  instant: instantArbitrary,
  colleagueIdExpiresOn: fc.option(dateArbitrary, { freq: 2 }),
  facility: fc.record({
    timezone: fc.constantFrom("America/New_York", "Pacific/Honolulu", "Asia/Kolkata"),
    lockoutOnExpiry: fc.boolean(),
  }),
  facilityVendor: fc.record({
    status: buildBiasedArbitrary(
      "approved",
      fc.constantFrom("pending", "denied", "suspended", "locked"),
    ),
  }),
  facilityEmployee: fc.record({
    status: buildBiasedArbitrary("approved", fc.constantFrom("pending", "rejected")),
  }),
  insurance: fc.record({ expiresOn: buildBiasedArbitrary("2029-12-31", dateArbitrary) }),
  photoId: fc.record({ issuedOn: buildBiasedArbitrary(null, dateArbitrary) }),
  photoIdReview: fc.record({
    status: buildBiasedArbitrary("approved", fc.constantFrom("submitted", "rejected")),
  }),
  accessWindow: fc.record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    toDate: buildBiasedArbitrary(null, dateArbitrary),
  }),
});

async function createScenario({ instant, colleagueIdExpiresOn, ...tenantValues }) {
  clock.setTime(instant);
  const tenant = await createTenant(tenantValues);
  const colleague = await createEmployee(tenant.vendor, { fullName: "Noah Kim" });
  const photoId = await createEmployeeDocument(colleague, { expiresOn: colleagueIdExpiresOn });
  await linkEmployee(tenant.facility, colleague);
  await linkDocument(tenant.facility, photoId);
  return tenant;
}

/** Readiness evaluates the schedule by day and a scan by instant; `canEnterNow` covers the latter. */
function omitWindowFailure(failures) {
  return failures.filter(({ code }) => code !== "outside_access_window");
}

it("agrees with a real scan at the same instant", { timeout: TEST_TIMEOUT_MS }, async () => {
  const observedStates = new Set();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { employee, location } = await createScenario(scenario);

      const [readiness] = (await employee.api.get("/readiness")).body.items;
      const { body: visit } = await scanLocation(employee, location);

      observedStates.add(visit.state);
      expect(visit.state).toBe(readiness.canEnterNow ? "requested" : "alarm");
      expect(omitWindowFailure(readiness.failures)).toEqual(omitWindowFailure(visit.failures));
      if (visit.state === "requested") expect(readiness.isCleared).toBe(true);
    }),
    { seed: 20270314, numRuns: 100 },
  );

  expect(observedStates).toEqual(new Set(["requested", "alarm"]));
});
