import { z } from "zod";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import { documentSummarySchema } from "./documentSummary.js";

const hasSubmittedRenewalSchema = z
  .boolean()
  .describe("A document of the same type that expires later awaits review");

export const expiringDocumentSchema = z
  .object({
    ...documentSummarySchema.shape,
    vendorName: z.string(),
    daysLeft: z.int(),
    hasSubmittedRenewal: hasSubmittedRenewalSchema,
  })
  .meta({ id: "ExpiringDocument" });

export const expiringDocumentQuerySchema = pageQuerySchema.extend({
  vendorId: idSchema.optional(),
});

export const vendorLockSchema = z
  .object({
    facilityId: idSchema,
    facilityName: z.string(),
    document: documentSummarySchema
      .nullable()
      .describe("Null when an employee asks and the document is a coworker's"),
    hasSubmittedRenewal: hasSubmittedRenewalSchema,
  })
  .meta({ id: "VendorLock" });

const expiryWarningSchema = z
  .object({
    document: documentSummarySchema,
    daysLeft: z.int(),
    lockoutFacilityNames: z
      .array(z.string())
      .describe("The facilities that lock the vendor when the document lapses"),
    hasSubmittedRenewal: hasSubmittedRenewalSchema,
  })
  .meta({ id: "ExpiryWarning" });

export const expiryStatusSchema = z
  .object({ locks: z.array(vendorLockSchema), warnings: z.array(expiryWarningSchema) })
  .meta({ id: "ExpiryStatus" });

export type ExpiringDocument = z.infer<typeof expiringDocumentSchema>;
export type ExpiringDocumentQuery = z.infer<typeof expiringDocumentQuerySchema>;
export type VendorLock = z.infer<typeof vendorLockSchema>;
export type ExpiryWarning = z.infer<typeof expiryWarningSchema>;
export type ExpiryStatus = z.infer<typeof expiryStatusSchema>;
