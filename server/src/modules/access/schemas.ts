import { z } from "zod";
import { FAILURE_CODES } from "../../db/schema/visits.js";
import { dateSchema, documentTypeSchema, ownerTypeSchema, timeSchema } from "../../schemas.js";

export const accessFailureSchema = z
  .object({
    code: z.enum(FAILURE_CODES).meta({ id: "FailureCode" }),
    approvalStatus: z.enum(["not_submitted", "pending", "rejected"]).optional(),
    documentType: documentTypeSchema.optional(),
    ownerType: ownerTypeSchema.optional(),
    issuedOn: dateSchema.nullish(),
    expiresOn: dateSchema.nullish(),
    allowedHours: z
      .array(
        z.object({
          days: z.array(z.int()),
          startTime: timeSchema,
          endTime: timeSchema,
          fromDate: dateSchema
            .optional()
            .meta({ description: "Only for hours that have not begun" }),
        }),
      )
      .optional(),
  })
  .meta({ id: "AccessFailure" });

export const credentialSchema = z
  .object({
    documentType: documentTypeSchema,
    ownerType: ownerTypeSchema,
    expiresOn: dateSchema.nullable(),
  })
  .meta({ id: "Credential" });

export const matchedHoursSchema = z
  .object({ startTime: timeSchema, endTime: timeSchema, isOverride: z.boolean() })
  .meta({ id: "MatchedHours" });
