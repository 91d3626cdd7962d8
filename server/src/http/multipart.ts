import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { z } from "zod";
import { InvalidFieldError, TooLargeError } from "../errors.js";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Leaves 1 MiB for the text fields and the part headers. */
const MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024;
const MULTIPART_LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 1,
  fields: 120,
  fieldSize: 4096,
  // A field named `ids[4000000000]` would create an array of that length for validation to iterate.
  fieldArrayIndexLimit: 120,
};

export class UploadedFile {
  constructor(
    readonly name: string,
    readonly content: Buffer,
  ) {}
}

export const uploadedFileSchema = z
  .instanceof(UploadedFile, { error: "must be an uploaded file" })
  .meta({ type: "string", format: "binary" });

const parseMultipart = promisify(
  multer({
    defParamCharset: "utf8",
    limits: MULTIPART_LIMITS,
  }).single("file"),
);

/** Returns the form's text fields, and its part named `file` as an UploadedFile. */
export async function readMultipartBody(request: Request, response: Response): Promise<object> {
  // multer reports an oversized file only after it has received the whole body.
  if (Number(request.get("Content-Length")) > MAX_BODY_BYTES) throw createTooLargeError();

  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw createTooLargeError();
    }
    throw new InvalidFieldError("file", `multipart body is invalid: ${String(error)}`);
  }

  const { file } = request;
  return {
    ...(request.body as object),
    file: file && new UploadedFile(file.originalname, file.buffer),
  };
}

function createTooLargeError(): TooLargeError {
  return new TooLargeError(
    "file_too_large",
    `file must be at most 10 MB (${MAX_FILE_BYTES} bytes)`,
  );
}
