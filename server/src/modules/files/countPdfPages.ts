import { UnsupportedFileError } from "../../errors.js";
import { runPdfTask } from "./runPdfTask.js";

/** Throws UnsupportedFileError for a truncated, corrupt or password-protected PDF. */
export async function countPdfPages(content: Buffer): Promise<number> {
  // pdfium can open a truncated file, and then shows it with parts missing.
  if (content.lastIndexOf("%%EOF") <= content.lastIndexOf("obj")) {
    throw new UnsupportedFileError("file_damaged", "file is a truncated PDF");
  }

  const pageCount = await runPdfTask("countPages", { content });
  if (pageCount === 0) throw new UnsupportedFileError("file_damaged", "file is a PDF with 0 pages");
  return pageCount;
}
