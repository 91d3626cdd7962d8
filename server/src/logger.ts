import { DrizzleQueryError } from "drizzle-orm";
import { type LevelWithSilent, type Logger, pino } from "pino";

/** Log errors under the key `error`, so that `serializeError` removes query parameters. */
export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, errorKey: "error", serializers: { error: serializeError } });
}

function serializeError(error: unknown): object {
  // The message of a DrizzleQueryError lists the query's parameters; its cause's does not.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { name: cause.name, message: cause.message, stack: cause.stack };
}
