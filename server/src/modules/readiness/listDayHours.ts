import type { MatchedHours } from "../../db/schema/visits.js";
import { getDayRange } from "../../utils/zonedTime.js";
import type { OverrideFact } from "../access/AccessFacts.js";
import {
  getOverrideHours,
  isWindowStartDate,
  matchAccessHours,
} from "../access/matchAccessHours.js";
import type { DayFacts } from "./loadDayFacts.js";
import type { ActiveLocation } from "./queries.js";
import type { DayHours } from "./schemas.js";

/** The distinct hours of `facts.date`, each with the locations at which it applies. */
export function listDayHours(facts: DayFacts, currentTime: Date): DayHours[] {
  const groups = new Map<string, { hours: MatchedHours; locations: Set<ActiveLocation> }>();
  for (const location of facts.locations) {
    for (const hours of listLocationHours(facts, location.id, currentTime)) {
      const key = [hours.startTime, hours.endTime, hours.isOverride].join();
      const group = groups.get(key) ?? { hours, locations: new Set<ActiveLocation>() };
      group.locations.add(location);
      groups.set(key, group);
    }
  }

  return [...groups.values()]
    .map(({ hours, locations }) => ({
      ...hours,
      locationNames:
        locations.size === facts.locations.length ? [] : [...locations].map(({ name }) => name),
    }))
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

function listLocationHours(facts: DayFacts, locationId: string, currentTime: Date): MatchedHours[] {
  const windowHours = facts.windows
    .filter((window) => window.locationId === locationId && isWindowStartDate(window, facts.date))
    .map(({ startTime, endTime }) => ({ startTime, endTime, isOverride: false }));
  const overrideHours = facts.overrides
    .filter((override) => override.locationId === locationId && isOverrideOnDate(override, facts))
    .map((override) => getOverrideHours(override, facts.timezone));
  // A night shift belongs to the day on which it starts, but counts for as long as it lasts.
  const currentHours = facts.isToday ? matchAccessHours(facts, locationId, currentTime) : null;

  return [...windowHours, ...overrideHours, ...(currentHours ? [currentHours] : [])];
}

function isOverrideOnDate({ start, end }: OverrideFact, { date, timezone }: DayFacts): boolean {
  const day = getDayRange(date, timezone);
  return start < day.end && end > day.start;
}
