import { z } from "zod";
import { instantInputSchema } from "../../schemas.js";
import { positionSchema } from "../visits/schemas.js";

export const positionFixSchema = positionSchema
  .extend({ recordedAt: instantInputSchema.optional() })
  .meta({ id: "PositionFix" });

export const autoCheckOutSettingSchema = z.object({ isEnabled: z.boolean() });

export type PositionFix = z.infer<typeof positionFixSchema>;
