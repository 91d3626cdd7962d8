import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const DEADLOCK_DETECTED = "40P01";

/** Operations read a row before they reference it, so a violation means a concurrent deletion. */
const FOREIGN_KEY_VIOLATION = "23503";

export function isConcurrencyFailure(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    (error.cause.code === DEADLOCK_DETECTED || error.cause.code === FOREIGN_KEY_VIOLATION)
  );
}
