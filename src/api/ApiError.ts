import { isAxiosError } from "axios";
import type { ErrorResponse } from "./generated";

/** A plain object, so that it can be stored in Redux. `status` is null when no response arrived. */
export interface ApiError extends ErrorResponse {
  status: number | null;
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Converts a rejection of the axios client. */
export function createApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { status: null, code: "unexpected", message: String(error) };
  }
  if (!error.response) {
    const code = error.code === "ETIMEDOUT" ? "timeout" : "network_error";
    return { status: null, code, message: error.message };
  }

  const { status, data } = error.response;
  return {
    status,
    code: data?.code ?? (GATEWAY_STATUSES.includes(status) ? "unavailable" : "unexpected"),
    message: data?.message ?? error.message,
    fields: data?.fields,
    details: data?.details,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "status" in error && "code" in error;
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return isApiError(error) && codes.includes(error.code);
}

/** True when the server could not be reached, as opposed to having refused the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "network_error", "timeout", "unavailable");
}
