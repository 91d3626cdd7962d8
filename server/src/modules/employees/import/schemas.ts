import { z } from "zod";
import { uploadedFileSchema } from "../../../http/multipart.js";

export const MAX_IMPORT_ROW_COUNT = 5000;

const importRowErrorSchema = z
  .enum([
    "name_missing",
    "name_invalid",
    "name_duplicate",
    "email_invalid",
    "email_duplicate",
    "group_invalid",
    "group_disabled",
    "extra_cells",
  ])
  .meta({ id: "ImportRowError" });

const importRowSchema = z
  .object({
    rowNumber: z.int().describe("As a spreadsheet shows it, starting at 1"),
    fullName: z.string(),
    email: z.string().nullable(),
    groupName: z.string().nullable(),
    status: z.enum(["new", "existing", "invalid"]).meta({ id: "ImportRowStatus" }),
    errors: z.array(importRowErrorSchema),
  })
  .meta({ id: "ImportRow" });

export const importResultSchema = z
  .object({
    newCount: z.int(),
    existingCount: z.int(),
    invalidCount: z.int(),
    newGroupNames: z.array(z.string()),
    rows: z.array(importRowSchema),
  })
  .meta({ id: "ImportResult" });

export const importInputSchema = z.object({
  file: uploadedFileSchema,
  dryRun: z.stringbool().optional().describe("When true, nothing is saved"),
});

export type ImportRowError = z.infer<typeof importRowErrorSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportInput = z.infer<typeof importInputSchema>;
