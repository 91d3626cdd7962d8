import type { ReportColumnKey, ReportOutcome, ReportPeriod } from "../../api/generated";

export type TemplatePeriod = Exclude<ReportPeriod, "custom">;

interface ReportTemplate {
  period: TemplatePeriod;
  outcomes: ReportOutcome[];
  columns: ReportColumnKey[];
}

const HOURS_COLUMNS: ReportColumnKey[] = ["employee", "checkedIn", "checkedOut", "hours", "vendor"];

export const REPORT_TEMPLATES: Record<TemplatePeriod, ReportTemplate> = {
  realtime: {
    period: "realtime",
    outcomes: [],
    columns: ["employee", "vendor", "location", "checkedIn", "hours", "dock", "elevator"],
  },
  weekly: { period: "weekly", outcomes: ["granted"], columns: HOURS_COLUMNS },
  monthly: { period: "monthly", outcomes: ["granted"], columns: HOURS_COLUMNS },
};
