import { z } from "zod";
import { idSchema, instantSchema, reasonSchema } from "../../schemas.js";
import { localDateTimeSchema } from "../../utils/zonedTime.js";

export const accessOverrideSchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    locationId: idSchema,
    locationName: z.string(),
    vendorId: idSchema,
    vendorName: z.string(),
    employeeId: idSchema,
    employeeName: z.string(),
    portraitId: idSchema.nullable(),
    start: instantSchema,
    end: instantSchema,
    reason: z.string(),
    createdByName: z.string(),
    revokedAt: instantSchema.nullable(),
  })
  .meta({ id: "AccessOverride" });

export const newAccessOverrideSchema = z.object({
  employeeId: idSchema,
  locationId: idSchema,
  durationHours: z.int().min(1).max(24),
  reason: reasonSchema,
  startLocal: localDateTimeSchema.optional().describe("In facility time. Default: now"),
});

export type AccessOverride = z.infer<typeof accessOverrideSchema>;
export type NewAccessOverride = z.infer<typeof newAccessOverrideSchema>;
