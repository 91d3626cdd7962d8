import type { RollCallEntry, RollCallSummary } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme/palettes";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { formatTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

export function describeOutcome({ entryCount, safeCount }: RollCallSummary): {
  label: string;
  tone: Tone;
} {
  if (entryCount === 0) return { label: i18n.t("rollCall.nobodyOnSite"), tone: "neutral" };
  const count = entryCount - safeCount;
  return {
    label: i18n.t("rollCall.unaccountedCount", { count }),
    tone: count > 0 ? "danger" : "success",
  };
}

/** 9:41 AM · Omar Haddad. Empty for an entry that nobody has marked. */
export function describeMark({ markedAt, markedByName }: RollCallEntry, timezone: string): string {
  return joinDetails(markedAt && formatTime(markedAt, timezone), markedByName);
}

/** 40 s, 8 min 24 s, or 1 h 5 min. */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < 60) return i18n.t("rollCall.seconds", { seconds: totalSeconds });
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return hours > 0
    ? i18n.t("live.visit.hoursAndMinutes", { hours, minutes })
    : i18n.t("rollCall.minutesAndSeconds", { minutes, seconds: totalSeconds % 60 });
}

/** Jan 6, 2027 · 9:41 AM */
export function formatRecordTime(instant: string, timezone: string): string {
  return joinDetails(formatDate(getLocalDate(instant, timezone)), formatTime(instant, timezone));
}
