import { DrizzleQueryError } from "drizzle-orm";

const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** Connection exceptions, server shutdown or start-up, and too many connections. */
const SQLSTATE_PATTERN = /^(0800.|57P0.|53300)$/;
/** The connection errors of node-postgres have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True when the database could not be reached, as opposed to having refused a statement. */
export function isConnectionFailure(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;

  const { code = "", message }: NodeJS.ErrnoException = cause;
  return (
    NETWORK_CODE_PATTERN.test(code) ||
    SQLSTATE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
