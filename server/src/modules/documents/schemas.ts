import { z } from "zod";
import { documentReviewStatusEnum } from "../../db/schema/approvals.js";
import { uploadedFileSchema } from "../../http/multipart.js";
import {
  dateSchema,
  documentTypeSchema,
  idSchema,
  instantSchema,
  ownerTypeSchema,
  pageQuerySchema,
} from "../../schemas.js";
import { REQUIREMENT_STATUSES } from "./evaluateRequirement.js";

const MAX_AMOUNT = 1_000_000_000;
const MAX_FACILITY_COUNT = 100;

const documentReviewStatusSchema = z
  .enum(documentReviewStatusEnum.enumValues)
  .meta({ id: "DocumentReviewStatus" });

const requirementStatusSchema = z.enum(REQUIREMENT_STATUSES).meta({ id: "RequirementStatus" });

const documentReviewSchema = z
  .object({
    facilityId: idSchema,
    facilityName: z.string(),
    status: documentReviewStatusSchema,
    validity: requirementStatusSchema
      .exclude(["missing"])
      .meta({ id: "DocumentValidity", description: "status combined with the facility's date" }),
    reason: z.string().nullable(),
  })
  .meta({ id: "DocumentReview" });

export const documentSchema = z
  .object({
    id: idSchema,
    vendorId: idSchema,
    vendorName: z.string(),
    ownerType: ownerTypeSchema,
    ownerId: idSchema,
    ownerName: z.string(),
    type: documentTypeSchema,
    fileName: z.string(),
    mimeType: z.string(),
    pageCount: z.int(),
    issuedOn: z.iso.date().nullable(),
    expiresOn: z.iso.date().nullable(),
    eachOccurrenceAmount: z.int().nullable(),
    createdAt: instantSchema,
    reviews: z
      .array(documentReviewSchema)
      .describe("One per facility, the least favorable first. A facility receives only its own"),
    status: documentReviewStatusSchema.nullable().describe("Of the first review, if any"),
    reason: z.string().nullable().describe("Of the first review, if any"),
  })
  .meta({ id: "Document" });

export const documentOwnerSchema = z.object({ ownerType: ownerTypeSchema, ownerId: idSchema });

export const newDocumentSchema = documentOwnerSchema
  .extend({
    id: idSchema.optional().describe("A repeated id returns the existing document"),
    file: uploadedFileSchema,
    type: documentTypeSchema,
    issuedOn: dateSchema.optional(),
    expiresOn: dateSchema.optional(),
    eachOccurrenceAmount: z.coerce.number().int().min(1).max(MAX_AMOUNT).optional(),
    facilityIds: z
      .preprocess((value) => [value].flat(), z.array(idSchema).max(MAX_FACILITY_COUNT))
      .optional()
      .describe("A repeated field. Required when the owner has several facilities"),
  })
  .refine(({ type, expiresOn }) => type !== "general_liability" || expiresOn !== undefined, {
    path: ["expiresOn"],
    error: "is required for type general_liability",
  })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || !expiresOn || expiresOn > issuedOn, {
    path: ["expiresOn"],
    error: "must be later than issuedOn",
  });

export const documentQuerySchema = pageQuerySchema.extend({
  status: documentReviewStatusSchema.optional(),
  vendorId: idSchema.optional(),
  ownerType: ownerTypeSchema.optional(),
  ownerId: idSchema.optional(),
});

export const documentPageParamsSchema = z.object({
  id: idSchema,
  pageNumber: z.coerce.number().int().min(1),
});

export const documentShareSchema = z.object({ facilityId: idSchema });

const documentRequirementSchema = z
  .object({
    type: documentTypeSchema,
    status: requirementStatusSchema,
    document: z
      .object({
        id: idSchema,
        issuedOn: z.iso.date().nullable(),
        expiresOn: z.iso.date().nullable(),
        reason: z.string().nullable(),
      })
      .nullable()
      .describe("The document that determines status"),
    shareableDocumentId: idSchema
      .nullable()
      .describe("An unexpired document of this type that the facility has not received"),
  })
  .meta({ id: "DocumentRequirement" });

const facilityRequirementsSchema = z
  .object({
    facilityId: idSchema,
    facilityName: z.string(),
    minimumLiabilityAmount: z.int().nullable(),
    requirements: z.array(documentRequirementSchema),
  })
  .meta({ id: "FacilityRequirements" });

export const ownerRequirementsSchema = z
  .object({ ownerName: z.string(), facilities: z.array(facilityRequirementsSchema) })
  .meta({ id: "OwnerRequirements" });

export type Document = z.infer<typeof documentSchema>;
export type DocumentReview = z.infer<typeof documentReviewSchema>;
export type OwnerReference = z.infer<typeof documentOwnerSchema>;
export type NewDocument = z.infer<typeof newDocumentSchema>;
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
export type DocumentRequirement = z.infer<typeof documentRequirementSchema>;
export type OwnerRequirements = z.infer<typeof ownerRequirementsSchema>;
