import { z } from "zod";
import { dateSchema, idSchema, pageQuerySchema, timeSchema } from "../../schemas.js";

const MAX_LOCATION_COUNT = 500;

const daysSchema = z
  .array(z.int().min(0).max(6))
  .min(1)
  .max(7)
  .overwrite((days) => [...new Set(days)].sort((first, second) => first - second))
  .describe("Weekdays on which the window starts; 0 is Sunday");

export const accessWindowSchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    facilityName: z.string(),
    locationId: idSchema,
    locationName: z.string(),
    vendorId: idSchema,
    vendorName: z.string(),
    groupId: idSchema.nullable().describe("Null means every employee of the vendor"),
    groupName: z.string().nullable(),
    days: z.array(z.int()),
    startTime: timeSchema,
    endTime: timeSchema.describe("A value at or before startTime is on the next day"),
    fromDate: dateSchema,
    toDate: dateSchema.nullable(),
  })
  .meta({ id: "AccessWindow" });

export const accessWindowQuerySchema = pageQuerySchema.extend({
  vendorId: idSchema.optional(),
  locationId: idSchema.optional(),
});

export const newAccessWindowSchema = z.object({
  locationId: idSchema,
  vendorId: idSchema,
  groupId: idSchema.nullish(),
  days: daysSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  fromDate: dateSchema,
  toDate: dateSchema.nullish(),
});

export const accessWindowBatchSchema = newAccessWindowSchema
  .omit({ locationId: true })
  .extend({ locationIds: z.array(idSchema).min(1).max(MAX_LOCATION_COUNT) });

export const accessWindowChangesSchema = newAccessWindowSchema.partial();

export type AccessWindow = z.infer<typeof accessWindowSchema>;
export type AccessWindowQuery = z.infer<typeof accessWindowQuerySchema>;
export type NewAccessWindow = z.infer<typeof newAccessWindowSchema>;
export type AccessWindowBatch = z.infer<typeof accessWindowBatchSchema>;
export type AccessWindowChanges = z.infer<typeof accessWindowChangesSchema>;
