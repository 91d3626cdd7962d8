import type { DocumentReviewStatus } from "../../db/schema/approvals.js";

/** Ordered by precedence: a requirement has the first status that any of its documents has. */
export const REQUIREMENT_STATUSES = [
  "valid",
  "not_yet_valid",
  "submitted",
  "expired",
  "rejected",
  "missing",
] as const;

export type RequirementStatus = (typeof REQUIREMENT_STATUSES)[number];
type DocumentValidity = Exclude<RequirementStatus, "missing">;

/** A document's dates together with one facility's review status. */
export interface ReviewedDocument {
  status: DocumentReviewStatus;
  issuedOn: string | null;
  expiresOn: string | null;
}

export interface RequirementEvaluation<Document> {
  status: RequirementStatus;
  /** The document with that status that expires last; null for status `missing`. */
  document: Document | null;
}

/** Compares the dates itself, so the result never depends on the expiry job having run. */
export function getDocumentValidity(
  { status, issuedOn, expiresOn }: ReviewedDocument,
  today: string,
): DocumentValidity {
  if (status === "rejected" || status === "expired") return status;
  if (expiresOn !== null && expiresOn < today) return "expired";
  if (status === "submitted") return status;
  return issuedOn !== null && issuedOn > today ? "not_yet_valid" : "valid";
}

/** Evaluates one owner's `documents` of one type. `today` is the facility's date. */
export function evaluateRequirement<Document extends ReviewedDocument>(
  documents: Document[],
  today: string,
): RequirementEvaluation<Document> {
  const sortedDocuments = documents.toSorted(compareByLatestExpiry);
  for (const status of REQUIREMENT_STATUSES) {
    const document = sortedDocuments.find(
      (candidate) => getDocumentValidity(candidate, today) === status,
    );
    if (document) return { status, document };
  }
  return { status: "missing", document: null };
}

function compareByLatestExpiry(first: ReviewedDocument, second: ReviewedDocument): number {
  return (second.expiresOn ?? "9999").localeCompare(first.expiresOn ?? "9999");
}
