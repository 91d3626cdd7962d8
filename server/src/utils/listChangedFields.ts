import { isDeepStrictEqual } from "node:util";

/** The keys of `changes` whose values differ from those of `current`. */
export function listChangedFields<Changes extends object>(
  current: Record<keyof Changes, unknown>,
  changes: Changes,
): (keyof Changes & string)[] {
  const fields = Object.keys(changes) as (keyof Changes & string)[];
  return fields.filter((field) => !isDeepStrictEqual(current[field], changes[field]));
}
