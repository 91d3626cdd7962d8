import { z } from "zod";
import { dateSchema, idSchema, instantSchema, pageQuerySchema } from "../../schemas.js";
import { localDateTimeSchema } from "../../utils/zonedTime.js";
import { resourceKindSchema } from "../locations/schemas.js";

export const assignmentSchema = z
  .object({
    id: idSchema.describe("The booking ID"),
    kind: resourceKindSchema,
    label: z.string(),
    locationId: idSchema,
    locationName: z.string(),
    start: instantSchema,
    end: instantSchema,
  })
  .meta({ id: "Assignment" });

export const bookingSchema = assignmentSchema
  .and(
    z.object({
      resourceId: idSchema,
      facilityId: idSchema,
      facilityName: z.string(),
      timezone: z.string(),
      startLocal: localDateTimeSchema,
      endLocal: localDateTimeSchema,
      employeeId: idSchema.nullable(),
      employeeName: z.string().nullable(),
      portraitId: idSchema.nullable(),
      groupId: idSchema.nullable(),
      groupName: z.string().nullable(),
      vendorId: idSchema.nullable().describe("Null when the facility holds the resource"),
      vendorName: z.string().nullable(),
    }),
  )
  .meta({ id: "Booking" });

export const bookingQuerySchema = pageQuerySchema.extend({
  date: dateSchema
    .optional()
    .describe("A facility date. Default: the bookings that have not ended"),
  locationId: idSchema.optional(),
  hasAssignee: z.stringbool().meta({ type: "boolean" }).optional(),
});

export const newBookingSchema = z.object({
  resourceId: idSchema,
  employeeId: idSchema.nullish(),
  groupId: idSchema.nullish(),
  startLocal: localDateTimeSchema,
  endLocal: localDateTimeSchema,
});

export const bookingChangesSchema = newBookingSchema.partial();

export type Assignment = z.infer<typeof assignmentSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type BookingQuery = z.infer<typeof bookingQuerySchema>;
export type NewBooking = z.infer<typeof newBookingSchema>;
export type BookingChanges = z.infer<typeof bookingChangesSchema>;
