import { getCatalog } from "../../../i18n/getCatalog.js";
import type { FilterSummary, ReportSummary } from "../schemas.js";
import type { ReportRun } from "./ReportRun.js";

/** The plain text that heads the print layout and the email. */
interface ReportDescription {
  periodText: string;
  filterText: string;
  timeText: string;
  totals: { label: string; value: string }[];
}

export function describeReport(
  run: ReportRun,
  { filterSummary, totals }: ReportSummary,
): ReportDescription {
  const catalog = getCatalog(run.locale).reports;
  return {
    periodText: describePeriod(run),
    filterText: describeFilters(run, filterSummary),
    timeText: `${catalog.timezoneNote(run.timezone)} · ${catalog.generatedNote(formatCurrentTime(run))}`,
    totals: [
      { label: catalog.totals.hours, value: formatHours(totals.hours) },
      { label: catalog.totals.visitCount, value: String(totals.visitCount) },
      { label: catalog.totals.vendorCount, value: String(totals.vendorCount) },
    ],
  };
}

/** With a decimal point in every language, like the hours column. */
export function formatHours(hours: number): string {
  return hours.toLocaleString("en-US", {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    useGrouping: false,
  });
}

function describePeriod(run: ReportRun): string {
  const { dates, locale } = run;
  if (dates === null) return getCatalog(locale).reports.livePeriod(formatCurrentTime(run));

  const formatter = new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeZone: "UTC" });
  return formatter.formatRange(new Date(dates.fromDate), new Date(dates.toDate));
}

function describeFilters(
  { locale }: ReportRun,
  { vendorNames, locationNames, outcomes }: FilterSummary,
): string {
  const catalog = getCatalog(locale).reports;
  const parts = [
    vendorNames.join(", ") || catalog.allVendors,
    locationNames === null ? catalog.allLocations : locationNames.join(", ") || catalog.noLocations,
    outcomes.map((outcome) => catalog.outcomes[outcome]).join(", "),
  ];
  return parts.filter(Boolean).join(" · ");
}

function formatCurrentTime({ currentTime, locale, timezone }: ReportRun): string {
  return currentTime.toLocaleString(locale, {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone: timezone,
  });
}
