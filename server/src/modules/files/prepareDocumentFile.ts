import path from "node:path";
import { unescape } from "node:querystring";
import type { UploadedFile } from "../../http/multipart.js";
import { countPdfPages } from "./countPdfPages.js";
import { detectFileType } from "./detectFileType.js";
import { normalizeImage } from "./normalizeImage.js";

const MAX_IMAGE_SIDE_PX = 4000;
const MAX_BASE_NAME_LENGTH = 100;
const EXTENSIONS = { "image/jpeg": "jpg", "image/png": "png", "application/pdf": "pdf" };

interface DocumentFile {
  content: Buffer;
  fileName: string;
  mimeType: string;
  pageCount: number;
}

/** Validates an upload and returns it as it is to be stored. A PDF is stored unchanged. */
export async function prepareDocumentFile({ name, content }: UploadedFile): Promise<DocumentFile> {
  const mimeType = await detectFileType(content, ["image/jpeg", "image/png", "application/pdf"]);
  const fileName = `${getBaseName(name)}.${EXTENSIONS[mimeType]}`;

  if (mimeType === "application/pdf") {
    return { content, fileName, mimeType, pageCount: await countPdfPages(content) };
  }
  const image = await normalizeImage(content, MAX_IMAGE_SIDE_PX, mimeType);
  return { content: image, fileName, mimeType, pageCount: 1 };
}

function getBaseName(fileName: string): string {
  // React Native percent-encodes the names of uploaded files.
  const baseName = path.parse(unescape(fileName)).name.slice(0, MAX_BASE_NAME_LENGTH);
  return baseName.replaceAll(/[\p{Control}\p{Surrogate}]/gu, "") || "document";
}
