import { z } from "zod";
import { facilityVendorStatusEnum } from "../../db/schema/approvals.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import {
  documentTypeSchema,
  idSchema,
  instantSchema,
  localeSchema,
  nameSchema,
} from "../../schemas.js";
import { inviteCodeSchema } from "../invitations/inviteCodes.js";
import { findTimeZoneId } from "./timeZones.js";

const timezoneSchema = nameSchema
  .refine(findTimeZoneId, "must be an IANA time zone, such as America/New_York")
  .overwrite((text) => findTimeZoneId(text) ?? text);

export const facilitySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    timezone: z.string(),
    inviteCode: z.string(),
    lockoutOnExpiry: z.boolean(),
    warnDays: z.int(),
    requiredVendorDocumentTypes: z.array(documentTypeSchema),
    requiredEmployeeDocumentTypes: z.array(documentTypeSchema),
    minimumLiabilityAmount: z.int().nullable().describe("Each occurrence, in whole dollars"),
    createdAt: instantSchema,
  })
  .meta({ id: "Facility" });

export const facilityChangesSchema = z
  .object({
    name: nameSchema,
    timezone: timezoneSchema,
    lockoutOnExpiry: z.boolean(),
    warnDays: z.int().min(1).max(365),
    requiredVendorDocumentTypes: createRequiredTypesSchema([
      "general_liability",
      "workers_compensation",
      "auto_liability",
      "other",
    ]),
    requiredEmployeeDocumentTypes: createRequiredTypesSchema([
      "photo_id",
      "criminal_record",
      "other",
    ]),
    minimumLiabilityAmount: z.int().min(1).max(1_000_000_000).nullable(),
  })
  .partial();

export const newFacilitySchema = facilityChangesSchema.required({ name: true, timezone: true });

export const facilityJoinSchema = z.object({ inviteCode: inviteCodeSchema });

export const facilityLinkSchema = z
  .object({
    facilityId: idSchema,
    vendorId: idSchema,
    name: z.string().describe("The facility's name"),
    status: z.enum(facilityVendorStatusEnum.enumValues),
    reason: z.string().nullable(),
  })
  .meta({ id: "FacilityLink" });

export const timeZoneQuerySchema = z.object({ locale: localeSchema.default("en") });

export const timeZoneSchema = z
  .object({ id: z.string(), city: z.string(), name: z.string() })
  .meta({ id: "TimeZone" });

export type Facility = z.infer<typeof facilitySchema>;
export type NewFacility = z.infer<typeof newFacilitySchema>;
export type FacilityChanges = z.infer<typeof facilityChangesSchema>;
export type FacilityLink = z.infer<typeof facilityLinkSchema>;

/** The parsed array has no duplicates and the order of `allowedTypes`. */
function createRequiredTypesSchema(
  allowedTypes: readonly DocumentType[],
): z.ZodArray<typeof documentTypeSchema> {
  return z
    .array(documentTypeSchema)
    .max(documentTypeSchema.options.length)
    .refine(
      (types) => types.every((type) => allowedTypes.includes(type)),
      `must contain only ${allowedTypes.join(", ")}`,
    )
    .overwrite((types) => allowedTypes.filter((type) => types.includes(type)));
}
