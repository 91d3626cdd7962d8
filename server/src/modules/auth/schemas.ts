import { z } from "zod";
import { emailSchema, localeSchema } from "../../schemas.js";

export const signInCodeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default("en"),
});

export const signInSchema = signInCodeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, "must be 6 digits"),
});

export const sessionSchema = z.object({ token: z.string() });

export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type Session = z.infer<typeof sessionSchema>;
