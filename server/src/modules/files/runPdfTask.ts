import { Piscina } from "piscina";
import { UnavailableError, UnsupportedFileError } from "../../errors.js";
import { MINUTE_MS, SECOND_MS } from "../../utils/durations.js";
import type * as pdfWorker from "./pdfWorker.js";

const TASK_TIMEOUT_MS = 20 * SECOND_MS;
/** pdfium's errors differ only in their messages. */
const ENCRYPTION_ERROR_PATTERN = /password|security scheme/i;

type PdfTasks = typeof pdfWorker;
type PdfTaskResult<Name extends keyof PdfTasks> = Awaited<ReturnType<PdfTasks[Name]>>;

const workerPool = new Piscina<unknown, unknown>({
  filename: new URL("./pdfWorker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * MINUTE_MS,
});

/** Runs pdfium in a worker thread, which is terminated at the timeout. */
export async function runPdfTask<Name extends keyof PdfTasks>(
  name: Name,
  task: Parameters<PdfTasks[Name]>[0],
): Promise<PdfTaskResult<Name>> {
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  try {
    return (await workerPool.run(task, { name, signal })) as PdfTaskResult<Name>;
  } catch (error) {
    if (signal.aborted) {
      throw new UnavailableError(`PDF task ${name} exceeded ${TASK_TIMEOUT_MS} ms`);
    }
    if (ENCRYPTION_ERROR_PATTERN.test(String(error))) {
      throw new UnsupportedFileError("pdf_password_protected", "file must not require a password");
    }
    throw new UnsupportedFileError("file_damaged", `file is a corrupt PDF: ${String(error)}`);
  }
}
