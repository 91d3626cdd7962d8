import type { ReportFilterSummary } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import { formatDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";

const MAX_LISTED_NAME_COUNT = 2;

/** Names only the filters that are set, as in "Lobby · Outcome: Let in". */
export function describeFilters(summary: ReportFilterSummary): string {
  const outcomes = summary.outcomes.map((key) => i18n.t(`reports.outcomes.${key}`)).join(", ");
  const filterText = joinDetails(
    describeVendors(summary.vendorNames),
    summary.locationNames && describeLocations(summary.locationNames),
    outcomes && i18n.t("reports.outcomeFilter", { outcomes }),
  );
  return filterText || joinDetails(i18n.t("reports.allVendors"), i18n.t("reports.allLocations"));
}

/** Jan 4 – Jan 10, 2027 */
export function formatDateRange(fromDate: string, toDate: string): string {
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatDate(fromDate, isSameYear ? "monthDay" : "full")} – ${formatDate(toDate)}`;
}

/** With two decimals and a point in every language, like the hours column and the printed totals. */
export function formatHours(hours: number): string {
  return hours.toLocaleString("en-US", {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    useGrouping: false,
  });
}

function describeVendors(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(", ");
  return i18n.t("reports.vendorCount", { total: names.length });
}

/** `names` is empty when the location limit excludes every location of the filter. */
function describeLocations(names: string[]): string {
  if (names.length > 0 && names.length <= MAX_LISTED_NAME_COUNT) return names.join(", ");
  return i18n.t("reports.locationCount", { total: names.length });
}
