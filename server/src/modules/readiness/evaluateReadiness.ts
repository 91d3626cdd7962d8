import { evaluateAccess } from "../access/evaluateAccess.js";
import { evaluateCredentials } from "../access/evaluateCredentials.js";
import { buildWindowFailure } from "../access/matchAccessHours.js";
import { listDayHours } from "./listDayHours.js";
import type { DayFacts } from "./loadDayFacts.js";
import type { Readiness } from "./schemas.js";

export type ReadinessEvaluation = Pick<Readiness, "isCleared" | "failures" | "hours">;

/** The access check for a whole day: the schedule fails only when the day has no hours. */
export function evaluateReadiness(facts: DayFacts, currentTime: Date): ReadinessEvaluation {
  const hours = listDayHours(facts, currentTime);
  const failures = [
    ...evaluateCredentials(facts, facts.date).failures,
    ...(hours.length === 0 ? [buildWindowFailure(facts.windows, facts.date)] : []),
  ];
  return { isCleared: failures.length === 0, failures, hours };
}

export function canEnterNow(facts: DayFacts, currentTime: Date): boolean {
  return (
    facts.isToday &&
    facts.locations.some(
      ({ id }) => evaluateAccess(facts, { locationId: id, currentTime }).failures.length === 0,
    )
  );
}
