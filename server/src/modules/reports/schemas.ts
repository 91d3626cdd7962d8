import { z } from "zod";
import { REPORT_COLUMN_KEYS, REPORT_OUTCOMES, reportPeriodEnum } from "../../db/schema/reports.js";
import {
  createPageSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../../schemas.js";

const MAX_RECIPIENT_COUNT = 20;
/** Keeps the URL of an unsaved report below the 8 KB that proxies commonly accept. */
const MAX_FILTER_VALUE_COUNT = 50;
const MAX_PERIOD_OFFSET = 600;

const periodSchema = z.enum(reportPeriodEnum.enumValues).meta({ id: "ReportPeriod" });
const columnKeySchema = z.enum(REPORT_COLUMN_KEYS).meta({ id: "ReportColumnKey" });
const outcomeSchema = z.enum(REPORT_OUTCOMES).meta({ id: "ReportOutcome" });

const idsSchema = z.array(idSchema).max(MAX_FILTER_VALUE_COUNT).overwrite(removeDuplicates);
const outcomesSchema = z
  .array(outcomeSchema)
  .max(MAX_FILTER_VALUE_COUNT)
  .overwrite(removeDuplicates);
const columnsSchema = z
  .array(columnKeySchema)
  .min(1)
  .max(REPORT_COLUMN_KEYS.length)
  .overwrite(removeDuplicates);
const recipientsSchema = z.array(emailSchema).max(MAX_RECIPIENT_COUNT).overwrite(removeDuplicates);

const filtersSchema = z.strictObject({
  vendorIds: idsSchema,
  locationIds: idsSchema,
  outcomes: outcomesSchema,
});

export const newReportSchema = z
  .object({
    name: nameSchema,
    period: periodSchema,
    fromDate: dateSchema.nullish(),
    toDate: dateSchema.nullish(),
    filters: filtersSchema.partial().optional(),
    columns: columnsSchema.optional().describe("Default: every column"),
    recipients: recipientsSchema.optional(),
  })
  .meta({ id: "NewReport" });

export const reportChangesSchema = newReportSchema.partial();

export const periodQuerySchema = z.object({
  periodOffset: z.coerce.number().int().min(-MAX_PERIOD_OFFSET).max(MAX_PERIOD_OFFSET).default(0),
});

/** An unsaved report. A query string holds an array as a repeated key, so one item arrives alone. */
export const previewQuerySchema = periodQuerySchema.extend({
  name: nameSchema.optional(),
  period: periodSchema,
  fromDate: dateSchema.optional(),
  toDate: dateSchema.optional(),
  vendorIds: z.preprocess(wrapInArray, idsSchema).optional(),
  locationIds: z.preprocess(wrapInArray, idsSchema).optional(),
  outcomes: z.preprocess(wrapInArray, outcomesSchema).optional(),
  columns: z.preprocess(wrapInArray, columnsSchema).optional(),
});

export const emailRequestSchema = z.object({ recipients: recipientsSchema.min(1) });

const filterSummarySchema = z
  .object({
    vendorNames: z.array(z.string()).describe("Empty for every vendor"),
    locationNames: z
      .array(z.string())
      .nullable()
      .describe("Within the location limit; null for every location"),
    outcomes: z.array(outcomeSchema).describe("Empty for every outcome"),
  })
  .meta({ id: "ReportFilterSummary" });

export const savedReportSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    period: periodSchema,
    fromDate: z.iso.date().nullable(),
    toDate: z.iso.date().nullable(),
    filters: filtersSchema,
    filterSummary: filterSummarySchema,
    columns: z.array(columnKeySchema),
    recipients: z.array(z.string()),
    nextRunAt: instantSchema.nullable(),
    lastDeliveredAt: instantSchema.nullable(),
    lastFailedAt: instantSchema.nullable().describe("Null unless there are failedRecipients"),
    failedRecipients: z.array(z.string()),
  })
  .meta({ id: "SavedReport" });

const reportRowSchema = z
  .object({
    id: idSchema.describe("The visit ID"),
    cells: z.array(z.string().nullable()).describe("In the order of columns"),
  })
  .meta({ id: "ReportRow" });

const vendorTotalSchema = z
  .object({ vendorId: idSchema, vendorName: z.string(), hours: z.number(), visitCount: z.number() })
  .meta({ id: "VendorTotal" });

const dayTotalSchema = z.object({ date: z.iso.date(), hours: z.number() }).meta({ id: "DayTotal" });

const reportSummarySchema = z.object({
  filterSummary: filterSummarySchema,
  totals: z.object({ hours: z.number(), visitCount: z.number(), vendorCount: z.number() }),
  hoursByVendor: z.array(vendorTotalSchema).describe("Most hours first"),
});

export const reportResultSchema = z
  .object({
    name: z.string(),
    period: periodSchema,
    fromDate: z.iso.date().nullable().describe("Null, like toDate, for period realtime"),
    toDate: z.iso.date().nullable(),
    timezone: z.string(),
    generatedAt: instantSchema,
    ...reportSummarySchema.shape,
    hoursByDay: z.array(dayTotalSchema).describe("Every date of the period"),
    columns: z.array(
      z.object({ key: columnKeySchema, header: z.string() }).meta({ id: "ReportColumn" }),
    ),
    ...createPageSchema(reportRowSchema).shape,
  })
  .meta({ id: "ReportResult" });

export type NewReport = z.infer<typeof newReportSchema>;
export type ReportChanges = z.infer<typeof reportChangesSchema>;
export type PeriodQuery = z.infer<typeof periodQuerySchema>;
export type PreviewQuery = z.infer<typeof previewQuerySchema>;
export type FilterSummary = z.infer<typeof filterSummarySchema>;
export type SavedReport = z.infer<typeof savedReportSchema>;
export type ReportRow = z.infer<typeof reportRowSchema>;
export type VendorTotal = z.infer<typeof vendorTotalSchema>;
export type DayTotal = z.infer<typeof dayTotalSchema>;
export type ReportSummary = z.infer<typeof reportSummarySchema>;
export type ReportResult = z.infer<typeof reportResultSchema>;

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

function wrapInArray(value: unknown): unknown[] {
  return [value].flat();
}
