import type { RequestContext } from "../../dependencies.js";
import type { DocumentActor } from "./documentScope.js";
import { getDocumentRow } from "./queries.js";
import { selectVisibleReviews } from "./reviewQueries.js";
import type { Document } from "./schemas.js";
import { serializeDocument } from "./serializeDocument.js";

export async function getDocument(
  { actor, clock, database }: RequestContext<DocumentActor>,
  documentId: string,
): Promise<Document> {
  const document = await getDocumentRow(database, actor, documentId);
  const reviews = await selectVisibleReviews(database, actor, [documentId]);
  return serializeDocument(document, reviews, clock.getCurrentTime());
}
