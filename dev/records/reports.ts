import type { ReportFilterSummary, ReportResult, SavedReport } from "../../src/api/generated";

const NO_FILTERS: ReportFilterSummary = { vendorNames: [], locationNames: null, outcomes: [] };

export function buildSavedReport(values: Partial<SavedReport> = {}): SavedReport {
  return {
    id: "report-1",
    name: "Weekly hours",
    period: "weekly",
    fromDate: null,
    toDate: null,
    filters: { vendorIds: [], locationIds: [], outcomes: [] },
    filterSummary: NO_FILTERS,
    columns: ["employee", "checkedIn", "hours"],
    recipients: [],
    nextRunAt: null,
    lastDeliveredAt: null,
    lastFailedAt: null,
    failedRecipients: [],
    ...values,
  };
}

export function buildReportResult(values: Partial<ReportResult> = {}): ReportResult {
  return {
    name: "Weekly hours",
    period: "weekly",
    fromDate: "2027-01-04",
    toDate: "2027-01-10",
    timezone: "America/New_York",
    generatedAt: "2027-01-08T14:41:00Z",
    filterSummary: NO_FILTERS,
    totals: { hours: 7.95, visitCount: 1, vendorCount: 1 },
    hoursByDay: [{ date: "2027-01-04", hours: 7.95 }],
    hoursByVendor: [
      { vendorId: "vendor-1", vendorName: "Brightline Cleaning", hours: 7.95, visitCount: 1 },
    ],
    columns: [
      { key: "employee", header: "Employee" },
      { key: "checkedIn", header: "Checked in" },
      { key: "hours", header: "Hours" },
    ],
    items: [{ id: "visit-1", cells: ["Marisol Vega", "Jan 4, 7:02 AM", "7.95"] }],
    nextCursor: null,
    ...values,
  };
}
