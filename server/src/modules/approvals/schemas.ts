import { z } from "zod";
import { COUNT_LIMIT } from "../../db/countUpToLimit.js";
import { REVIEW_ITEM_KINDS } from "../../db/schema/approvals.js";
import {
  dateSchema,
  documentTypeSchema,
  idSchema,
  instantSchema,
  reasonSchema,
  limitedCountSchema,
} from "../../schemas.js";
import { accessFailureSchema } from "../access/schemas.js";

const MISSING_REASON_ISSUE = { path: ["reason"], message: "is required unless status is approved" };

export const vendorDecisionSchema = z
  .object({ status: z.enum(["approved", "denied", "suspended"]), reason: reasonSchema.optional() })
  .refine(hasRequiredReason, MISSING_REASON_ISSUE);

export const employeeDecisionSchema = z
  .object({
    status: z.enum(["approved", "rejected"]),
    portraitId: idSchema.nullish().describe("The portrait that the reviewer saw"),
    reason: reasonSchema.optional(),
  })
  .refine(hasRequiredReason, MISSING_REASON_ISSUE)
  .refine(({ status, portraitId }) => status !== "approved" || Boolean(portraitId), {
    path: ["portraitId"],
    message: "is required when status is approved",
  });

export const documentDecisionSchema = z
  .object({ status: z.enum(["approved", "rejected"]), reason: reasonSchema.optional() })
  .refine(hasRequiredReason, MISSING_REASON_ISSUE);

export const reviewItemSchema = z
  .object({
    id: idSchema.describe("The document, vendor or employee ID, according to kind"),
    kind: z.enum(REVIEW_ITEM_KINDS),
    vendorName: z.string(),
    employeeName: z.string().nullable(),
    portraitId: idSchema.nullable(),
    documentType: documentTypeSchema.nullable(),
    submittedAt: instantSchema,
  })
  .meta({ id: "ReviewItem" });

export const reviewCountsSchema = z
  .object({ pendingCount: limitedCountSchema, expiringCount: limitedCountSchema })
  .meta({ id: "ReviewCounts" });

const queuePositionSchema = z
  .object({
    position: z.int().describe(`Starts at 1; ${COUNT_LIMIT} means ${COUNT_LIMIT} or later`),
    itemCount: limitedCountSchema,
    nextItem: reviewItemSchema.pick({ id: true, kind: true }).nullable(),
  })
  .meta({ id: "QueuePosition" });

const reviewContextShape = {
  queue: queuePositionSchema.nullable().describe("Null when the record is not in the review queue"),
  isOwnRecord: z
    .boolean()
    .describe("Nobody reviews their own employee record or personal documents"),
};

export const documentReviewContextSchema = z
  .object({
    ...reviewContextShape,
    minimumComparison: z.object({ minimumAmount: z.int(), isMet: z.boolean() }).nullable(),
    previousCoverage: z.object({ expiresOn: dateSchema, gapDayCount: z.int() }).nullable(),
    liftsLock: z.boolean().describe("Approving the document lifts the vendor's lock"),
  })
  .meta({ id: "DocumentReviewContext" });

export const employeeReviewContextSchema = z
  .object({
    ...reviewContextShape,
    documentFailures: z.array(accessFailureSchema).describe("The unmet personal requirements"),
    lastRejection: z
      .object({
        reason: z.string(),
        reviewerName: z.string().nullable(),
        rejectedAt: instantSchema,
      })
      .nullable(),
  })
  .meta({ id: "EmployeeReviewContext" });

export type VendorDecision = z.infer<typeof vendorDecisionSchema>;
export type EmployeeDecision = z.infer<typeof employeeDecisionSchema>;
export type DocumentDecision = z.infer<typeof documentDecisionSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
export type QueuePosition = z.infer<typeof queuePositionSchema>;
export type DocumentReviewContext = z.infer<typeof documentReviewContextSchema>;
export type EmployeeReviewContext = z.infer<typeof employeeReviewContextSchema>;

function hasRequiredReason({ status, reason }: { status: string; reason?: string }): boolean {
  return status === "approved" || reason !== undefined;
}
