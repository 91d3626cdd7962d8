import type { MatchedHours, Visit } from "../../../api/generated";
import { i18n } from "../../../i18n/i18n";
import { formatDailyHours, formatWallClockTime } from "../../../utils/accessHours";
import { formatDateTime } from "../../../utils/instants";
import { shortenWholeHours } from "../../../utils/shortenWholeHours";

export function describeLastVisit({ lastVisitAt, timezone }: Visit): string {
  return lastVisitAt
    ? i18n.t("desk.request.lastVisit", { time: formatDateTime(lastVisitAt, timezone) })
    : i18n.t("desk.request.firstVisit");
}

export function describeMatchedHours(hours: MatchedHours): string {
  if (hours.isOverride) {
    return i18n.t("desk.request.allowedUntil", { time: formatWallClockTime(hours.endTime) });
  }
  return hours.startTime === hours.endTime
    ? i18n.t("desk.request.scheduledAllDay")
    : i18n.t("desk.request.scheduled", { hours: shortenWholeHours(formatDailyHours(hours)) });
}
