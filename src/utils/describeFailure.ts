import type { AccessFailure } from "../api/generated";
import { i18n } from "../i18n/i18n";
import { formatAccessHours, formatDailyHours, formatWallClockTime, WEEKDAYS } from "./accessHours";
import { formatDate } from "./calendarDates";
import { shortenWholeHours } from "./shortenWholeHours";

type AllowedHours = NonNullable<AccessFailure["allowedHours"]>[number];

interface FailureDescription {
  title: string;
  detail: string | null;
}

/** The wording suits every role: it names no reader. */
export function describeFailure(failure: AccessFailure): FailureDescription {
  const document = i18n.t(`documentTypes.${failure.documentType ?? "other"}`);
  return {
    title: i18n.t(`access.failures.${failure.code}`, { document }),
    detail: getFailureDetail(failure),
  };
}

function getFailureDetail(failure: AccessFailure): string | null {
  const { code, approvalStatus = "pending", issuedOn, expiresOn, allowedHours = [] } = failure;
  switch (code) {
    case "vendor_not_approved":
      return approvalStatus === "not_submitted"
        ? i18n.t("access.failureDetails.vendor_not_joined")
        : i18n.t(`access.failureDetails.${approvalStatus}`);
    case "employee_not_approved":
    case "document_not_approved":
      return i18n.t(`access.failureDetails.${approvalStatus}`);
    case "document_not_yet_valid":
      return issuedOn
        ? i18n.t("access.failureDetails.startsOn", { date: formatDate(issuedOn) })
        : null;
    case "document_expired":
      return expiresOn
        ? i18n.t("access.failureDetails.endedOn", { date: formatDate(expiresOn) })
        : null;
    case "outside_access_window": {
      const hours = [...new Set(allowedHours.map(formatAllowedHours))].join("; ");
      return hours
        ? i18n.t("access.failureDetails.allowedHours", { hours: shortenWholeHours(hours) })
        : i18n.t("access.failureDetails.noHours");
    }
    default:
      return i18n.t(`access.failureDetails.${code}`);
  }
}

function formatAllowedHours({ fromDate, ...accessHours }: AllowedHours): string {
  const hours =
    accessHours.days.length === WEEKDAYS.length
      ? i18n.t("access.failureDetails.everyDay", { hours: formatDailyHours(accessHours) })
      : formatAccessHours(accessHours);
  if (!fromDate) return hours;

  return i18n.t("access.failureDetails.upcomingHours", {
    hours,
    date: formatDate(fromDate, "monthDay"),
    time: formatWallClockTime(accessHours.startTime),
  });
}
