import type { DocumentRow } from "../../db/schema/documents.js";
import type { FacilityRow } from "../../db/schema/facilities.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { InvalidFieldError } from "../../errors.js";
import type { AdminActor } from "../auth/actor.js";
import { getDocument } from "../documents/getDocument.js";
import { getDocumentRow } from "../documents/queries.js";
import { recordDocumentChange } from "../documents/recordDocumentChange.js";
import type { Document } from "../documents/schemas.js";
import { getFacilityRow } from "../facilities/queries.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { markSubjectNotificationsRead } from "../notifications/markSubjectNotificationsRead.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { compareWithMinimum } from "./insurance.js";
import { listOwnerRecipients } from "./listOwnerRecipients.js";
import { updateDocumentReview } from "./queries.js";
import type { DocumentDecision } from "./schemas.js";
import { isOwnDocument, SelfReviewError } from "./selfReview.js";
import { lockVendorLink } from "./vendorLinks.js";

export async function reviewDocument(
  context: RequestContext<AdminActor>,
  documentId: string,
  decision: DocumentDecision,
): Promise<Document> {
  const { actor } = context;
  const { facilityId } = actor;
  const { status, reason = null } = decision;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const document = await getDocumentRow(transaction, actor, documentId);
    const facility = await getFacilityRow(transaction, facilityId);
    const { vendorId, ownerId, ownerName } = document;
    if (await isOwnDocument(transaction, actor, document)) throw new SelfReviewError(ownerId);
    if (status === "approved" && reason === null) assertMinimumMet(document, facility);

    await lockVendorLink(transaction, { facilityId, vendorId });
    const review = { facilityId, documentId, status, reason, reviewerId: actor.userId };
    if (!(await updateDocumentReview(transaction, { ...review, updatedAt: currentTime }))) return;

    await markSubjectNotificationsRead(unitOfWork, actor, documentId);
    await recordDocumentChange(unitOfWork, actor, {
      action: status === "approved" ? "document.approve" : "document.reject",
      facilityId,
      document,
      ownerName,
      details: { reason },
    });
    await notifyRecipients(unitOfWork, await listOwnerRecipients(transaction, vendorId, ownerId), {
      kind: `document_${status}`,
      params: { facilityName: facility.name, documentType: document.type, ownerName, reason },
      subjectType: "document",
      subjectId: documentId,
    });
    await recomputeVendorLocks(unitOfWork, { facilityId, vendorId });
  });
  return getDocument(context, documentId);
}

function assertMinimumMet(document: DocumentRow, facility: FacilityRow): void {
  const comparison = compareWithMinimum(document, facility);
  if (comparison === null || comparison.isMet) return;
  throw new InvalidFieldError(
    "reason",
    `is required when eachOccurrenceAmount ${document.eachOccurrenceAmount} is below the minimum ${comparison.minimumAmount}`,
    "below_minimum",
  );
}
