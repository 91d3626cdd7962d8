import type { RequestContext } from "../../dependencies.js";
import { FileResponse } from "../../http/fileResponse.js";
import type { DocumentActor } from "./documentScope.js";
import { getDocumentRow } from "./queries.js";
import { recordDocumentOpening } from "./recordDocumentOpening.js";

export async function getDocumentFile(
  context: RequestContext<DocumentActor>,
  documentId: string,
): Promise<FileResponse> {
  const document = await getDocumentRow(context.database, context.actor, documentId);
  await recordDocumentOpening(context, document);

  const content = await context.fileGateway.readFile(document.filePath);
  return new FileResponse(document.mimeType, content, document.fileName);
}
