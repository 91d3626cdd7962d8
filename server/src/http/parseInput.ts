import type { z } from "zod";
import { InvalidInputError } from "../errors.js";

/** Validates one part of a request. A part without a `schema` is ignored. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema> {
  if (!schema) return {} as z.output<Schema>;

  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = result.error.issues.map((issue): [string, string] => [
    issue.path.join(".") || "body",
    issue.message,
  ]);
  throw new InvalidInputError(Object.fromEntries(fields));
}
