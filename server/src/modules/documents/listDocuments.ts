import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { assertOwnerVisible } from "./assertOwnerVisible.js";
import type { DocumentActor } from "./documentScope.js";
import { selectDocumentPage } from "./queries.js";
import { selectVisibleReviews } from "./reviewQueries.js";
import type { Document, DocumentQuery } from "./schemas.js";
import { serializeDocument } from "./serializeDocument.js";

export async function listDocuments(
  { actor, clock, database }: RequestContext<DocumentActor>,
  query: DocumentQuery,
): Promise<Page<Document>> {
  if (query.vendorId) await assertOwnerVisible(database, actor, query.vendorId);
  if (query.ownerId) await assertOwnerVisible(database, actor, query.ownerId);

  const { items, nextCursor } = await selectDocumentPage(database, actor, query);
  const documentIds = items.map(({ id }) => id);
  const reviews = await selectVisibleReviews(database, actor, documentIds);
  return {
    items: items.map((document) => serializeDocument(document, reviews, clock.getCurrentTime())),
    nextCursor,
  };
}
