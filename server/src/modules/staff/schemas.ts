import { z } from "zod";
import { facilityRoleEnum } from "../../db/schema/facilities.js";
import { idSchema, roleSchema } from "../../schemas.js";

export const locationIdsSchema = z
  .array(idSchema)
  .max(1000)
  .overwrite((locationIds) => [...new Set(locationIds)].sort())
  .describe("An empty array means every location");

export const staffMemberSchema = z
  .object({
    id: idSchema.describe("The membership ID"),
    userId: idSchema,
    fullName: z.string().nullable(),
    email: z.string(),
    role: roleSchema,
    locationIds: z.array(idSchema),
  })
  .meta({ id: "StaffMember" });

export const staffChangesSchema = z
  .object({
    role: z.enum(facilityRoleEnum.enumValues).meta({ id: "FacilityRole" }),
    locationIds: locationIdsSchema,
  })
  .partial();

export type StaffMember = z.infer<typeof staffMemberSchema>;
export type StaffChanges = z.infer<typeof staffChangesSchema>;
