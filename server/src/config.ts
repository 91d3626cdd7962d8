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
  MAP_TILE_ATTRIBUTION: z.string().min(1).optional(),
});

export const s3ConfigSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).regex(/\/\/[^/]+\/?$/, "must not have a path"),
  S3_REGION: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

const backupDestinationSchema = z
  .string()
  .min(1)
  .refine(
    (location) => !location.includes("://") || /^s3:\/\/[\w.-]+(\/[\w./-]*)?$/.test(location),
    "must be a directory or s3://bucket/prefix",
  );

const storageConfigSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    STORAGE_DIRECTORY: z.string().min(1).optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[a-z\d.-]{3,63}$/, "must be a bucket name")
      .optional(),
    BACKUP_DESTINATION: backupDestinationSchema.optional(),
  })
  .refine(({ STORAGE_DIRECTORY, S3_BUCKET }) => Boolean(STORAGE_DIRECTORY) !== Boolean(S3_BUCKET), {
    path: ["STORAGE_DIRECTORY"],
    error: "exactly one of STORAGE_DIRECTORY and S3_BUCKET must be set",
  });

export const backupConfigSchema = storageConfigSchema.safeExtend({
  BACKUP_DESTINATION: backupDestinationSchema,
});

export const productionConfigSchema = storageConfigSchema.safeExtend({
  ...serverConfigSchema.shape,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type S3Config = z.infer<typeof s3ConfigSchema>;
export type StorageConfig = z.infer<typeof storageConfigSchema>;

/** Validates the environment, or prints each invalid variable and exits with code 1. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    console.error(`Invalid environment variable ${issue.path.join(".")}: ${issue.message}`);
  }
  process.exit(1);
}
