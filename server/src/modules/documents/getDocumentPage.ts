import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import { FileResponse } from "../../http/fileResponse.js";
import { renderPdfPage } from "../files/renderPdfPage.js";
import type { DocumentActor } from "./documentScope.js";
import { getDocumentRow } from "./queries.js";
import { recordDocumentOpening } from "./recordDocumentOpening.js";

/** One page as an image. `pageNumber` starts at 1. */
export async function getDocumentPage(
  context: RequestContext<DocumentActor>,
  documentId: string,
  pageNumber: number,
): Promise<FileResponse> {
  const document = await getDocumentRow(context.database, context.actor, documentId);
  if (pageNumber > document.pageCount) throw new NotFoundError("Page", String(pageNumber));
  await recordDocumentOpening(context, document);

  const content = await context.fileGateway.readFile(document.filePath);
  return document.mimeType === "application/pdf"
    ? new FileResponse("image/jpeg", await renderPdfPage(content, pageNumber))
    : new FileResponse(document.mimeType, content);
}
