import type { ReportColumnKey, ReportOutcome } from "../../api/generated";
import type { UnsavedReportSource } from "../../api/lists/reports";

type ListName = "vendorIds" | "locationIds" | "outcomes" | "columns";

/** An unsaved report as route params, which are strings: each list is comma-separated. */
export type ReportPreviewParams = Omit<UnsavedReportSource, ListName | "periodOffset"> &
  Partial<Record<ListName, string>>;

export function serializePreviewParams(source: UnsavedReportSource): ReportPreviewParams {
  const { name, period, fromDate, toDate } = source;
  return {
    name,
    period,
    ...(period === "custom" && { fromDate, toDate }),
    vendorIds: source.vendorIds?.join(),
    locationIds: source.locationIds?.join(),
    outcomes: source.outcomes?.join(),
    columns: source.columns?.join(),
  };
}

/** The server validates the values. */
export function parsePreviewParams(params: ReportPreviewParams): UnsavedReportSource {
  return {
    ...params,
    name: params.name?.trim() || undefined,
    vendorIds: splitList(params.vendorIds),
    locationIds: splitList(params.locationIds),
    outcomes: splitList(params.outcomes) as ReportOutcome[],
    columns: splitList(params.columns) as ReportColumnKey[],
  };
}

function splitList(text: string | undefined): string[] {
  return text ? text.split(",") : [];
}
