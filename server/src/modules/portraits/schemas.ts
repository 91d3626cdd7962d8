import { z } from "zod";
import { uploadedFileSchema } from "../../http/multipart.js";
import { idSchema } from "../../schemas.js";

export const portraitQuerySchema = z.object({
  size: z.enum(["thumbnail", "full"]).default("full"),
});

export const newPortraitSchema = z.object({
  file: uploadedFileSchema,
  id: idSchema.optional().describe("Chosen by the client, so that a retry changes nothing"),
});

export type PortraitQuery = z.infer<typeof portraitQuerySchema>;
export type NewPortrait = z.infer<typeof newPortraitSchema>;
