import fc from "fast-check";
import { expect, it } from "vitest";
import { matchAccessHours } from "../../src/modules/access/matchAccessHours.js";
import { DAY_MS, MINUTE_MS } from "../../src/utils/durations.js";

/** Includes a 30-minute change (Lord Howe) and changes at midnight (Havana). */
const DAYLIGHT_SAVING_CHANGES = [
  { timezone: "America/New_York", instant: "2027-03-14T07:00:00Z" },
  { timezone: "America/New_York", instant: "2027-11-07T06:00:00Z" },
  { timezone: "Europe/Berlin", instant: "2027-03-28T01:00:00Z" },
  { timezone: "Australia/Lord_Howe", instant: "2027-04-03T15:00:00Z" },
  { timezone: "America/Havana", instant: "2027-03-14T05:00:00Z" },
  { timezone: "America/Havana", instant: "2027-11-07T05:00:00Z" },
];

const timeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((halfHours) => new Date(halfHours * 30 * MINUTE_MS).toISOString().slice(11, 16));

const caseArbitrary = fc.record({
  change: fc.constantFrom(...DAYLIGHT_SAVING_CHANGES),
  offsetQuarterHours: fc.integer({ min: -100, max: 100 }),
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  startTime: timeArbitrary,
  endTime: timeArbitrary,
  fromDayOffset: fc.integer({ min: -2, max: 0 }),
  dayCount: fc.integer({ min: 1, max: 4 }),
});

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The reference: lists each occurrence as wall-clock text, and reads the clock with Intl. */
function isInAnyOccurrence({ days, startTime, endTime, fromDate, toDate }, instant, timeZone) {
  const wallClock = instant.toLocaleString("sv-SE", { timeZone });
  for (let date = fromDate; date <= toDate; date = addDays(date, 1)) {
    const start = `${date} ${startTime}:00`;
    const end = `${endTime > startTime ? date : addDays(date, 1)} ${endTime}:00`;
    const isScheduled = days.includes(new Date(date).getUTCDay());
    if (isScheduled && start <= wallClock && wallClock < end) return true;
  }
  return false;
}

it("matches a window by the wall clock across daylight-saving changes", () => {
  const property = fc.property(
    caseArbitrary,
    ({ change, offsetQuarterHours, fromDayOffset, dayCount, ...hours }) => {
      const { timezone } = change;
      const instant = new Date(Date.parse(change.instant) + offsetQuarterHours * 15 * MINUTE_MS);
      const fromDate = addDays(change.instant, fromDayOffset);
      const window = {
        ...hours,
        locationId: "dock",
        fromDate,
        toDate: addDays(fromDate, dayCount - 1),
      };

      const matchedHours = matchAccessHours(
        { timezone, windows: [window], overrides: [] },
        "dock",
        instant,
      );

      expect(matchedHours !== null).toBe(isInAnyOccurrence(window, instant, timezone));
    },
  );

  fc.assert(property, { seed: 20270314, numRuns: 2000 });
});
