import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { z } from "zod";

/** A handler result that is sent as bytes. With `fileName`, browsers download it. */
export class FileResponse {
  constructor(
    readonly contentType: string,
    readonly content: Buffer | Readable,
    readonly fileName?: string,
  ) {}
}

export const fileResponseSchema = z.instanceof(FileResponse);

export async function sendFileResponse(response: Response, file: FileResponse): Promise<void> {
  if (file.fileName) response.attachment(file.fileName);
  response.type(file.contentType);

  if (Buffer.isBuffer(file.content)) response.send(file.content);
  else await pipeline(file.content, response);
}
