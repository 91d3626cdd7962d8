import { z } from "zod";
import { dateSchema, idSchema, pageQuerySchema } from "../../schemas.js";
import { accessFailureSchema, matchedHoursSchema } from "../access/schemas.js";
import { assignmentSchema } from "../bookings/schemas.js";

const dayHoursSchema = matchedHoursSchema
  .extend({ locationNames: z.array(z.string()).describe("Empty means every location") })
  .meta({ id: "DayHours" });

export const readinessSchema = z
  .object({
    id: z.string().describe("Identifies the pair of employeeId and facilityId"),
    employeeId: idSchema,
    employeeName: z.string(),
    portraitId: idSchema.nullable(),
    facilityId: idSchema,
    facilityName: z.string(),
    timezone: z.string(),
    date: dateSchema,
    isCleared: z.boolean().describe("True exactly when failures is empty"),
    canEnterNow: z
      .boolean()
      .describe("Whether a scan at some location would pass now. False unless date is today"),
    failures: z.array(accessFailureSchema),
    hours: z.array(dayHoursSchema),
    assignments: z.array(assignmentSchema).describe("Empty unless date is today"),
  })
  .meta({ id: "Readiness" });

export const readinessTotalSchema = z
  .object({
    facilityId: idSchema,
    facilityName: z.string(),
    employeeCount: z.int().describe("Enabled employees who are submitted to the facility"),
    clearedCount: z.int(),
    unscheduledCount: z.int().describe("Employees whose only failure is a day without hours"),
  })
  .meta({ id: "ReadinessTotal" });

const blockedEmployeeSchema = readinessSchema
  .pick({ employeeId: true, employeeName: true, portraitId: true, failures: true })
  .meta({ id: "BlockedEmployee" });

export const vendorReadinessSchema = z
  .object({
    failures: z.array(accessFailureSchema).describe("Of the vendor's status and company documents"),
    hasAccessHours: z.boolean().describe("Whether any access window has not ended yet"),
    employeeCount: z.int(),
    readyCount: z.int().describe("Employees without a failure of their own"),
    blockedEmployees: z.array(blockedEmployeeSchema).describe("The first 20 others, by name"),
  })
  .meta({ id: "VendorReadiness" });

export const readinessDateSchema = z.object({
  date: dateSchema.optional().describe("Default: each facility's current date"),
});

export const readinessQuerySchema = pageQuerySchema.extend({
  ...readinessDateSchema.shape,
  facilityId: idSchema.optional(),
  employeeId: idSchema.optional(),
});

export type DayHours = z.infer<typeof dayHoursSchema>;
export type Readiness = z.infer<typeof readinessSchema>;
export type ReadinessTotal = z.infer<typeof readinessTotalSchema>;
export type VendorReadiness = z.infer<typeof vendorReadinessSchema>;
export type ReadinessQuery = z.infer<typeof readinessQuerySchema>;
