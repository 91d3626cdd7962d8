import { z } from "zod";
import { idSchema, instantInputSchema, instantSchema } from "../../schemas.js";

export const rollCallEntrySchema = z
  .object({
    id: idSchema,
    rollCallId: idSchema,
    employeeId: idSchema,
    employeeName: z.string(),
    portraitId: idSchema.nullable(),
    vendorId: idSchema,
    vendorName: z.string(),
    locationId: idSchema,
    locationName: z.string(),
    isSafe: z.boolean(),
    markedAt: instantSchema.nullable(),
    markedByName: z.string().nullable(),
  })
  .meta({ id: "RollCallEntry" });

export const ownRollCallEntrySchema = rollCallEntrySchema
  .extend({ facilityName: z.string(), timezone: z.string(), startedAt: instantSchema })
  .meta({ id: "OwnRollCallEntry" });

export const rollCallSummarySchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    startedAt: instantSchema,
    startedByName: z.string(),
    endedAt: instantSchema.nullable(),
    endedByName: z.string().nullable(),
    durationSeconds: z.int().nullable().describe("Null until the roll call has ended"),
    entryCount: z.int().describe("In the whole facility, whatever the reader's location limit"),
    safeCount: z.int().describe("In the whole facility, whatever the reader's location limit"),
  })
  .meta({ id: "RollCallSummary" });

export const rollCallSchema = rollCallSummarySchema
  .extend({
    entries: z.array(rollCallEntrySchema).describe("At the reader's locations, by vendor and name"),
  })
  .meta({ id: "RollCall" });

export const markSchema = z.object({
  isSafe: z.boolean(),
  markedAt: instantInputSchema.optional().describe("When the mark was made. Default: now"),
});

export type RollCallEntry = z.infer<typeof rollCallEntrySchema>;
export type OwnRollCallEntry = z.infer<typeof ownRollCallEntrySchema>;
export type RollCallSummary = z.infer<typeof rollCallSummarySchema>;
export type RollCall = z.infer<typeof rollCallSchema>;
export type Mark = z.infer<typeof markSchema>;
