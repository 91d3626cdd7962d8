import type { DocumentRow } from "../../db/schema/documents.js";
import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { getDocumentValidity } from "../documents/evaluateRequirement.js";
import { getDocumentRow } from "../documents/queries.js";
import { getFacilityRow } from "../facilities/queries.js";
import { selectLapsedDocuments } from "../lockout/queries.js";
import { getLinkedVendorRow } from "../vendors/queries.js";
import { compareWithMinimum, findPreviousCoverage } from "./insurance.js";
import { findQueuePosition } from "./reviewQueue.js";
import type { DocumentReviewContext } from "./schemas.js";
import { isOwnDocument } from "./selfReview.js";

export async function getDocumentReviewContext(
  context: RequestContext<AdminActor>,
  documentId: string,
): Promise<DocumentReviewContext> {
  const { actor, clock, database } = context;
  const document = await getDocumentRow(database, actor, documentId);
  const facility = await getFacilityRow(database, actor.facilityId);
  const today = getLocalDate(clock.getCurrentTime(), facility.timezone);

  return {
    queue: await findQueuePosition(database, actor, documentId),
    isOwnRecord: await isOwnDocument(database, actor, document),
    minimumComparison: compareWithMinimum(document, facility),
    previousCoverage: await findPreviousCoverage(database, facility.id, document),
    liftsLock: await wouldLiftLock(context, document, today),
  };
}

async function wouldLiftLock(
  { actor, database }: RequestContext<AdminActor>,
  document: DocumentRow,
  today: string,
): Promise<boolean> {
  const { facilityId } = actor;
  const { vendorId } = document;
  if (getDocumentValidity({ ...document, status: "approved" }, today) !== "valid") return false;

  const { status } = await getLinkedVendorRow(database, facilityId, vendorId);
  if (status !== "locked") return false;

  const lapsedDocuments = await selectLapsedDocuments(database, { facilityId, vendorId }, today);
  return lapsedDocuments.every(
    ({ ownerId, type }) => ownerId === document.ownerId && type === document.type,
  );
}
