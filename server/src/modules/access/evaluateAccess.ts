import type { MatchedHours } from "../../db/schema/visits.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AccessFacts } from "./AccessFacts.js";
import { type CredentialEvaluation, evaluateCredentials } from "./evaluateCredentials.js";
import { buildWindowFailure, matchAccessHours } from "./matchAccessHours.js";

interface AccessRequest {
  locationId: string;
  currentTime: Date;
  /** The instant at which the access window is evaluated. Default: `currentTime`. */
  requestedAt?: Date;
}

export interface AccessEvaluation extends CredentialEvaluation {
  matchedHours: MatchedHours | null;
}

/** The access check. Entry is authorized exactly when `failures` is empty. */
export function evaluateAccess(
  facts: AccessFacts,
  { locationId, currentTime, requestedAt = currentTime }: AccessRequest,
): AccessEvaluation {
  const today = getLocalDate(currentTime, facts.timezone);
  const { failures, credentials } = evaluateCredentials(facts, today);

  const matchedHours = matchAccessHours(facts, locationId, requestedAt);
  if (matchedHours) return { failures, credentials, matchedHours };

  const windows = facts.windows.filter((window) => window.locationId === locationId);
  return { failures: [...failures, buildWindowFailure(windows, today)], credentials, matchedHours };
}
