import { array, object, string } from "yup";
import type { NewReport, SavedReport } from "../../../api/generated";
import { parseRecipients, recipientsSchema } from "../../../components/reports/recipients";
import { REPORT_TEMPLATES, type TemplatePeriod } from "../../../components/reports/reportTemplates";
import { i18n } from "../../../i18n/i18n";
import { countDaysBetween } from "../../../utils/calendarDates";
import { lastDaySchema } from "../../../utils/lastDaySchema";
import { getRequiredMessage, nameSchema, requiredTextSchema } from "../../../utils/validation";

const MAX_DAY_COUNT = 366;
const MAX_FILTER_VALUE_COUNT = 50;

/** At most one is set: the report to edit, the report to duplicate, or the template to start from. */
export type ReportBuilderParams = {
  reportId?: string;
  copiedReportId?: string;
  template?: TemplatePeriod;
};

export type ReportFormValues = Pick<SavedReport, "name" | "period" | "columns"> &
  SavedReport["filters"] &
  Record<"fromDate" | "toDate" | "recipients", string>;

const DEFAULT_VALUES: ReportFormValues = {
  name: "",
  period: "weekly",
  fromDate: "",
  toDate: "",
  vendorIds: [],
  locationIds: [],
  outcomes: [],
  columns: [...REPORT_TEMPLATES.weekly.columns, "outcome"],
  recipients: "",
};

const filterSchema = array().max(MAX_FILTER_VALUE_COUNT, ({ max }) =>
  i18n.t("reports.builder.tooManyValues", { max }),
);

const toDateSchema = lastDaySchema.required(getRequiredMessage).test(
  "maxDayCount",
  () => i18n.t("reports.builder.rangeTooLong", { max: MAX_DAY_COUNT }),
  (toDate, { parent }) =>
    !toDate || !parent.fromDate || countDaysBetween(parent.fromDate, toDate) < MAX_DAY_COUNT,
);

/** What a report needs in order to run. */
export const definitionSchema = object({
  fromDate: string().when("period", { is: "custom", then: () => requiredTextSchema }),
  toDate: string().when("period", { is: "custom", then: () => toDateSchema }),
  vendorIds: filterSchema,
  locationIds: filterSchema,
  columns: array().min(1, () => i18n.t("reports.builder.noColumns")),
});

export const reportSchema = definitionSchema.shape({
  name: nameSchema,
  recipients: string().when("period", { is: "custom", otherwise: () => recipientsSchema }),
});

export function buildInitialValues(
  { copiedReportId, template }: ReportBuilderParams,
  report: SavedReport | undefined,
): ReportFormValues {
  if (template) {
    const name = i18n.t(`reports.templates.${template}.name`);
    return { ...DEFAULT_VALUES, ...REPORT_TEMPLATES[template], name };
  }
  if (!report) return DEFAULT_VALUES;

  return {
    name: copiedReportId ? i18n.t("reports.copyName", { name: report.name }) : report.name,
    period: report.period,
    fromDate: report.fromDate ?? "",
    toDate: report.toDate ?? "",
    ...report.filters,
    columns: report.columns,
    recipients: report.recipients.join(", "),
  };
}

/** Omits the values of the fields that the form hides for the chosen period. */
export function buildReportBody(values: ReportFormValues): NewReport {
  const { name, period, fromDate, toDate, vendorIds, locationIds, outcomes, columns } = values;
  const definition = { name, period, columns, filters: { vendorIds, locationIds, outcomes } };
  return period === "custom"
    ? { ...definition, fromDate, toDate, recipients: [] }
    : { ...definition, recipients: parseRecipients(values.recipients) };
}
