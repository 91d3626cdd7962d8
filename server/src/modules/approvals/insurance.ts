import type { QueryExecutor } from "../../db/client.js";
import type { DocumentRow } from "../../db/schema/documents.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { FacilityRow } from "../../db/schema/facilities.js";
import { countDaysBetween } from "../../utils/zonedTime.js";
import { findPreviousExpiry } from "./queries.js";
import type { DocumentReviewContext } from "./schemas.js";

const LIABILITY_TYPES: DocumentType[] = ["general_liability", "auto_liability"];
const INSURANCE_TYPES: DocumentType[] = [...LIABILITY_TYPES, "workers_compensation"];

/** Null when no minimum applies. A certificate without an amount does not meet a minimum. */
export function compareWithMinimum(
  { type, eachOccurrenceAmount }: DocumentRow,
  { minimumLiabilityAmount: minimumAmount }: FacilityRow,
): DocumentReviewContext["minimumComparison"] {
  if (minimumAmount === null || !LIABILITY_TYPES.includes(type)) return null;
  return { minimumAmount, isMet: (eachOccurrenceAmount ?? 0) >= minimumAmount };
}

/** Null unless `document` is a certificate with a start date that follows another one. */
export async function findPreviousCoverage(
  executor: QueryExecutor,
  facilityId: string,
  document: DocumentRow,
): Promise<DocumentReviewContext["previousCoverage"]> {
  if (document.issuedOn === null || !INSURANCE_TYPES.includes(document.type)) return null;
  const expiresOn = await findPreviousExpiry(executor, facilityId, document);
  if (expiresOn === null) return null;

  // Both dates are covered days, so a start on the day after `expiresOn` leaves no gap.
  return {
    expiresOn,
    gapDayCount: Math.max(0, countDaysBetween(expiresOn, document.issuedOn) - 1),
  };
}
