import fc from "fast-check";
import { expect, it } from "vitest";
import { applyFix } from "../../src/modules/autoCheckOut/applyFix.js";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/durations.js";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };
const GEOFENCE = { lat: 40, lng: -74, radiusM: 100 };
const GRANT_TIME = new Date("2027-01-11T13:00:00Z");
const CURRENT_TIME = new Date("2027-01-11T15:00:00Z");

const POSITIONS = [
  { kind: "inside", lat: 40, accuracyM: 17000 },
  { kind: "inside", lat: 40.001, accuracyM: 10 },
  { kind: "outside", lat: 40.0012, accuracyM: 10 },
  { kind: "outside", lat: 40.0045, accuracyM: 300 },
  { kind: "inaccurate", lat: 40.0045, accuracyM: 450 },
];

const fixArbitrary = fc
  .tuple(fc.constantFrom(...POSITIONS), fc.integer({ min: -10, max: 60 }))
  .map(([position, minutesAfterGrant]) => ({
    ...position,
    lng: -74,
    recordedAt: addMilliseconds(GRANT_TIME, minutesAfterGrant * MINUTE_MS),
  }));
const unorderedFixesArbitrary = fc.array(fixArbitrary);
const orderedFixesArbitrary = fc
  .uniqueArray(fixArbitrary, { selector: (fix) => fix.recordedAt.getTime() })
  .map((fixes) => fixes.toSorted((first, second) => first.recordedAt - second.recordedAt));

function applyFixes(fixes) {
  return fixes.reduce(
    (visit, fix) => ({ ...visit, ...applyFix(visit, GEOFENCE, fix, CURRENT_TIME) }),
    { decidedAt: GRANT_TIME, lastFixAt: null, outsideFixCount: 0 },
  );
}

it("counts the outside fixes since the grant or the last inside fix", () => {
  const property = fc.property(orderedFixesArbitrary, (fixes) => {
    const lastInsideIndex = fixes.findLastIndex(({ kind }) => kind === "inside");
    const expectedFixes = fixes
      .slice(lastInsideIndex + 1)
      .filter(({ kind, recordedAt }) => kind === "outside" && recordedAt >= GRANT_TIME);

    expect(applyFixes(fixes).outsideFixCount).toBe(expectedFixes.length);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("gives the same result when a sequence is sent twice", () => {
  const property = fc.property(unorderedFixesArbitrary, (fixes) => {
    expect(applyFixes([...fixes, ...fixes])).toEqual(applyFixes(fixes));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("gives the same result without the inaccurate fixes", () => {
  const property = fc.property(unorderedFixesArbitrary, (fixes) => {
    const accurateFixes = fixes.filter(({ kind }) => kind !== "inaccurate");

    expect(applyFixes(fixes)).toEqual(applyFixes(accurateFixes));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
