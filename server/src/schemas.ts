import { z } from "zod";
import { COUNT_LIMIT } from "./db/countUpToLimit.js";
import { documentTypeEnum } from "./db/schema/documentTypes.js";
import { ownerTypeEnum } from "./db/schema/documents.js";
import { ROLES } from "./db/schema/memberships.js";
import { localeEnum } from "./db/schema/users.js";

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = "year must be between 1900 and 2999";

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL cannot store a NUL character in `text` or an unpaired surrogate in `jsonb`. */
export const textSchema = z
  .string()
  .normalize("NFC")
  .trim()
  .refine(
    (text) => !/[\0\p{Surrogate}]/u.test(text),
    "must not contain NUL or unpaired surrogates",
  );
export const nameSchema = textSchema.min(1).max(200);
export const searchSchema = textSchema.max(200);

export const reasonSchema = textSchema.min(1).max(500);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const dateSchema = z.iso.date().refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE);
export const timeSchema = z.iso.time({ precision: -1 });

/** An instant in a request: ISO 8601 text parsed to a `Date`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE)
  .transform((text) => new Date(text));

/** An instant in a response: a `Date` serialized as ISO 8601 text. */
export const instantSchema = z.date().meta({ format: "date-time" });

export const limitedCountSchema = z.int().describe(`${COUNT_LIMIT} means ${COUNT_LIMIT} or more`);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const roleSchema = z.enum(ROLES).meta({ id: "Role" });
export const localeSchema = z.enum(localeEnum.enumValues).meta({ id: "Locale" });
export const documentTypeSchema = z.enum(documentTypeEnum.enumValues).meta({ id: "DocumentType" });
export const ownerTypeSchema = z.enum(ownerTypeEnum.enumValues).meta({ id: "OwnerType" });

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function hasSupportedYear(text: string): boolean {
  return SUPPORTED_YEAR_PATTERN.test(text);
}
