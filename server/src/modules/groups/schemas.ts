import { z } from "zod";
import { idSchema, nameSchema, pageQuerySchema } from "../../schemas.js";

export const groupSchema = z
  .object({
    id: idSchema,
    vendorId: idSchema,
    name: z.string(),
    active: z.boolean(),
    employeeCount: z.int().describe("The enabled members that the caller may see"),
  })
  .meta({ id: "Group" });

export const groupQuerySchema = pageQuerySchema.extend({ vendorId: idSchema.optional() });
export const newGroupSchema = z.object({ name: nameSchema });
export const groupChangesSchema = newGroupSchema.extend({ active: z.boolean() }).partial();

export type Group = z.infer<typeof groupSchema>;
export type GroupQuery = z.infer<typeof groupQuerySchema>;
export type NewGroup = z.infer<typeof newGroupSchema>;
export type GroupChanges = z.infer<typeof groupChangesSchema>;
