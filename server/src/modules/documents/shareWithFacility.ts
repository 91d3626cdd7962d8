import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import type { VendorActor } from "../auth/actor.js";
import { getDocument } from "./getDocument.js";
import { notifyReviewers } from "./notifyReviewers.js";
import { getDocumentOwner } from "./ownerQueries.js";
import { getDocumentRow } from "./queries.js";
import type { Document } from "./schemas.js";
import { createSharedReview } from "./shareDocuments.js";

/** Sharing a document again keeps the facility's decision. */
export async function shareWithFacility(
  context: RequestContext<VendorActor>,
  documentId: string,
  facilityId: string,
): Promise<Document> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const document = await getDocumentRow(unitOfWork.transaction, actor, documentId);
    const owner = await getDocumentOwner(unitOfWork.transaction, actor, document);
    if (!owner.facilities.some(({ id }) => id === facilityId)) {
      throw new NotFoundError("Facility", facilityId);
    }

    const share = { document, owner, facilityId };
    if (await createSharedReview(unitOfWork, actor, share))
      await notifyReviewers(unitOfWork, share);
  });
  return getDocument(context, documentId);
}
