import { z } from "zod";
import { idSchema, instantSchema } from "../../schemas.js";

const setupProgressSchema = z
  .object({
    hasLocation: z.boolean(),
    hasVendor: z.boolean(),
    hasSecurityOfficer: z.boolean().describe("Also true while an officer's invitation is pending"),
    hasAccessWindow: z.boolean(),
  })
  .meta({ id: "SetupProgress" });

const adminOverviewSchema = z
  .object({
    pendingCount: z.int(),
    expiringCount: z.int(),
    setup: setupProgressSchema
      .nullable()
      .describe("Null once the first-run checklist is not needed"),
  })
  .meta({ id: "AdminOverview" });

export const overviewSchema = z
  .object({
    onSiteCount: z.int(),
    vendorCount: z.int().describe("Vendors that have someone on site"),
    onSiteByHour: z
      .array(z.object({ time: instantSchema, count: z.int() }))
      .describe("The on-site count at each recent full hour, oldest first"),
    waitingCount: z.int().describe("Requests and alarms that await a decision"),
    alarmCount: z.int().describe("Today's visits with failures, whatever their later state"),
    admin: adminOverviewSchema.optional().describe("Sent to facility admins only"),
  })
  .meta({ id: "Overview" });

export const overviewQuerySchema = z.object({
  locationId: idSchema.optional().describe("Narrows the on-site figures and alarmCount"),
});

export type SetupProgress = z.infer<typeof setupProgressSchema>;
export type AdminOverview = z.infer<typeof adminOverviewSchema>;
export type Overview = z.infer<typeof overviewSchema>;
