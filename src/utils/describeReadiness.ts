import type { AccessFailure, DayHours, Readiness } from "../api/generated";
import { i18n } from "../i18n/i18n";
import type { Tone } from "../theme/palettes";
import { formatDailyHours } from "./accessHours";
import { describeFailure } from "./describeFailure";
import { joinDetails } from "./text";

export const READINESS_TONES = {
  cleared: "success",
  unscheduled: "neutral",
  pending: "warning",
  blocked: "danger",
} satisfies Record<string, Tone>;

export type ReadinessStatus = keyof typeof READINESS_TONES;

export function getReadinessStatus({ isCleared, failures }: Readiness): ReadinessStatus {
  if (isCleared) return "cleared";
  const credentialFailures = listCredentialFailures(failures);
  if (credentialFailures.length === 0) return "unscheduled";
  return credentialFailures.every(isAwaitingReview) ? "pending" : "blocked";
}

export function isAwaitingReview({ approvalStatus }: AccessFailure): boolean {
  return approvalStatus === "pending";
}

/** One line: the day's hours, or else the failure that most needs attention. */
export function describeReadiness({ isCleared, hours, failures }: Readiness): string {
  if (isCleared) return hours.map(formatDayHours).join(", ");

  const credentialFailures = listCredentialFailures(failures);
  const mainFailure =
    credentialFailures.find((failure) => !isAwaitingReview(failure)) ?? credentialFailures[0];
  if (!mainFailure) return i18n.t("checkIn.readiness.noHours");

  const otherCount = credentialFailures.length - 1;
  return joinDetails(
    describeFailure(mainFailure).title,
    otherCount > 0 && i18n.t("checkIn.readiness.otherFailures", { otherCount }),
  );
}

function formatDayHours({ locationNames, ...hours }: DayHours): string {
  const text = formatDailyHours(hours);
  return locationNames.length > 0 ? `${text} (${locationNames.join(", ")})` : text;
}

export function listCredentialFailures(failures: AccessFailure[]): AccessFailure[] {
  return failures.filter(({ code }) => code !== "outside_access_window");
}
