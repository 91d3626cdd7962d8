import type { z } from "zod";
import { idSchema, instantSchema, pageQuerySchema, searchSchema } from "../../schemas.js";
import { visitSchema } from "../visits/schemas.js";

export const onSiteVisitSchema = visitSchema
  .pick({
    id: true,
    locationId: true,
    locationName: true,
    vendorName: true,
    employeeName: true,
    portraitId: true,
    assignments: true,
    flag: true,
    isOverdue: true,
    isAutoCheckOutEnabled: true,
  })
  .extend({ decidedAt: instantSchema })
  .meta({ id: "OnSiteVisit" });

export const liveBoardQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional().describe("Words of the employee's name, in any order"),
  locationId: idSchema.optional(),
});

export type OnSiteVisit = z.infer<typeof onSiteVisitSchema>;
export type LiveBoardQuery = z.infer<typeof liveBoardQuerySchema>;
