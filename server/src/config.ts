import { z } from "zod";

export const serverConfigSchema = z.object({
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  WEB_ORIGIN: z
    .url()
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.*\{z\}/, "must be a URL template with {z}, {x} and {y}")
    .optional(),
});

export const productionConfigSchema = serverConfigSchema.extend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  STORAGE_DIRECTORY: z.string().min(1),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Validates the environment, or prints each invalid variable and exits with code 1. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    console.error(`Invalid environment variable ${issue.path.join(".")}: ${issue.message}`);
  }
  process.exit(1);
}
