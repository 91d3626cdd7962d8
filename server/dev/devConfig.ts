import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import { z } from "zod";
import { readConfig, serverConfigSchema } from "../src/config.js";

dotenv.config({ path: fileURLToPath(new URL("../.env", import.meta.url)), quiet: true });

/** The production variables, each with a default that suits a developer's machine. */
export const devConfig = readConfig(
  serverConfigSchema.extend({
    DATABASE_URL: z.url().default("postgres://postgres:postgres@localhost:5432/gatewell"),
    SMTP_URL: z.url().optional(),
    MAIL_FROM: z.string().default("Gatewell <no-reply@example.com>"),
    STORAGE_DIRECTORY: z.string().default(fileURLToPath(new URL("../storage", import.meta.url))),
  }),
);
