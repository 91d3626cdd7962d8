import { and, eq, or, type SQL, sql } from "drizzle-orm";
import {
  documentReviews,
  type DocumentReviewStatus,
  facilityEmployees,
} from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import type { AdminActor, VendorActor } from "../auth/actor.js";

/** Security officers never see a document. */
export type DocumentActor = AdminActor | VendorActor;

/**
 * For a join of `documents` and `documentReviews`: the review of a personal document counts only
 * while the employee is submitted to the review's facility.
 */
export function buildActiveReviewCondition(): SQL | undefined {
  const isSubmission = and(
    eq(facilityEmployees.facilityId, documentReviews.facilityId),
    eq(facilityEmployees.employeeId, documents.ownerId),
  );
  return or(
    eq(documents.ownerType, "vendor"),
    // Without `offset 0`, PostgreSQL may hash every submission instead of using the index.
    sql`exists (select from ${facilityEmployees} where ${isSubmission} offset 0)`,
  );
}

/** The documents that `actor` may see; with `status`, those that have a review with that status. */
export function buildDocumentScope(
  actor: DocumentActor,
  status?: DocumentReviewStatus,
): SQL | undefined {
  const statusCondition = status && eq(documentReviews.status, status);
  if (actor.role === "admin") {
    return buildReviewExists(
      and(eq(documentReviews.facilityId, actor.facilityId), statusCondition),
    );
  }
  return and(
    eq(documents.vendorId, actor.vendorId),
    actor.role === "employee" ? eq(documents.ownerId, actor.employeeId) : undefined,
    statusCondition && buildReviewExists(statusCondition),
  );
}

function buildReviewExists(condition: SQL | undefined): SQL {
  const isMatchingReview = and(
    eq(documentReviews.documentId, documents.id),
    condition,
    buildActiveReviewCondition(),
  );
  return sql`exists (select from ${documentReviews} where ${isMatchingReview})`;
}
