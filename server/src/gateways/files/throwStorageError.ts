import { UnavailableError } from "../../errors.js";

/** The client gets a 503 and retries. `cause` is logged, but not sent. */
export function throwStorageError(cause: unknown): never {
  throw new UnavailableError("File storage is unavailable", cause);
}
