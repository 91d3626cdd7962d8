import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import { isConnectionFailure } from "../db/isConnectionFailure.js";
import {
  ApplicationError,
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  InvalidInputError,
  NotFoundError,
  RateLimitError,
  TooLargeError,
  UnauthenticatedError,
  UnavailableError,
  UnsupportedFileError,
} from "../errors.js";

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: "ErrorResponse" });

const STATUS_BY_ERROR_CLASS = [
  [InvalidInputError, 400],
  [UnauthenticatedError, 401],
  [ForbiddenError, 403],
  [NotFoundError, 404],
  [ConflictError, 409],
  [TooLargeError, 413],
  [UnsupportedFileError, 415],
  [RateLimitError, 429],
  [UnavailableError, 503],
] as const;

export function handleError(
  thrownError: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  const error = convertToApplicationError(thrownError);
  if (!error || error instanceof UnavailableError) {
    request.log.error({ error: thrownError }, "Request failed");
  }

  if (response.headersSent) {
    next(new Error("Response stream failed after its headers were sent"));
  } else if (!error) {
    response.status(500).json({ code: "internal_error", message: "Internal server error" });
  } else {
    const { code, message, details } = error;
    const fields = error instanceof InvalidInputError ? error.fields : undefined;
    response.status(getStatus(error)).json({ code, message, fields, details });
  }
}

function convertToApplicationError(error: unknown): ApplicationError | undefined {
  if (error instanceof ApplicationError) return error;
  if (isConnectionFailure(error)) return new UnavailableError("Database is unavailable");
  if (error instanceof URIError)
    return new InvalidFieldError("path", "must be percent-encoded UTF-8");
  return undefined;
}

function getStatus(error: ApplicationError): number {
  return STATUS_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass)?.[1] ?? 500;
}
