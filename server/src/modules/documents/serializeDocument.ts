import type { DocumentRow } from "../../db/schema/documents.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import { getDocumentValidity, REQUIREMENT_STATUSES } from "./evaluateRequirement.js";
import type { NamedDocumentRow } from "./queries.js";
import type { FacilityReviewRow } from "./reviewQueries.js";
import type { Document, DocumentReview } from "./schemas.js";

export function serializeDocument(
  document: NamedDocumentRow,
  reviewRows: FacilityReviewRow[],
  currentTime: Date,
): Document {
  const reviews = reviewRows
    .filter(({ documentId }) => documentId === document.id)
    .map((review) => serializeReview(document, review, currentTime))
    .toSorted(compareByLeastFavorable);
  const [firstReview] = reviews;
  return {
    ...document,
    reviews,
    status: firstReview?.status ?? null,
    reason: firstReview?.reason ?? null,
  };
}

function serializeReview(
  document: DocumentRow,
  { facilityId, facilityName, timezone, status, reason }: FacilityReviewRow,
  currentTime: Date,
): DocumentReview {
  const today = getLocalDate(currentTime, timezone);
  const validity = getDocumentValidity({ ...document, status }, today);
  return { facilityId, facilityName, status, validity, reason };
}

function compareByLeastFavorable(first: DocumentReview, second: DocumentReview): number {
  return (
    REQUIREMENT_STATUSES.indexOf(second.validity) - REQUIREMENT_STATUSES.indexOf(first.validity)
  );
}
