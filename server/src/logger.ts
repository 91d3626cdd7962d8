import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { type LevelWithSilent, type Logger, pino } from "pino";
import { UnavailableError } from "./errors.js";

const DATA_EXCEPTION_CLASS = "22";

/** Log errors under the key `error`, so that `redactError` removes query parameters. */
export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, errorKey: "error", serializers: { error: serializeError } });
}

/** Returns the underlying error, with no query parameter in its message or stack. */
export function redactError(error: unknown): NodeJS.ErrnoException {
  // The message of a DrizzleQueryError lists every parameter.
  if (error instanceof DrizzleQueryError) return redactError(error.cause);
  if (error instanceof UnavailableError && error.cause) return redactError(error.cause);
  // The message of a data exception quotes the refused parameter.
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new Error(`PostgreSQL data exception ${error.code} in ${error.routine}`);
  }
  return error instanceof Error ? error : new Error(String(error));
}

function serializeError(error: unknown): object {
  const { name, code, message, stack } = redactError(error);
  return { name, code, message, stack };
}
