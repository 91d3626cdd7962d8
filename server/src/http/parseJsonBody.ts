import express, { type NextFunction, type Request, type Response } from "express";
import { InvalidFieldError, TooLargeError } from "../errors.js";

const MAX_BODY_BYTES = 100 * 1024;

const parseJson = express.json({ limit: MAX_BODY_BYTES });

export function parseJsonBody(request: Request, response: Response, next: NextFunction): void {
  // express.json reports an oversized body only after it has received all of it.
  if (Number(request.get("Content-Length")) > MAX_BODY_BYTES && request.is("json")) {
    throw createTooLargeError();
  }

  parseJson(request, response, (error?: { status?: number }) => {
    if (!error) next();
    else if (error.status === 413) next(createTooLargeError());
    else next(new InvalidFieldError("body", "must be a JSON object in UTF-8"));
  });
}

function createTooLargeError(): TooLargeError {
  return new TooLargeError("body_too_large", "JSON body must be at most 100 KB");
}
