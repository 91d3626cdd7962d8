import type { AuditFilter } from "../../api/lists/auditEvents";
import { i18n } from "../../i18n/i18n";
import { formatDate } from "../../utils/calendarDates";

export type DateRange = Pick<AuditFilter, "fromDate" | "toDate">;

/** Undefined for a range that is open at both ends. */
export function describeDateRange({ fromDate, toDate }: DateRange): string | undefined {
  if (fromDate && toDate) return `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  if (fromDate) return i18n.t("audit.dates.since", { date: formatDate(fromDate) });
  return toDate && i18n.t("audit.dates.until", { date: formatDate(toDate) });
}
