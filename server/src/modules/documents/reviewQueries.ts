import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { type DocumentReviewRow, documentReviews } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { facilities } from "../../db/schema/facilities.js";
import { buildActiveReviewCondition, type DocumentActor } from "./documentScope.js";

export interface FacilityReviewRow extends DocumentReviewRow {
  facilityName: string;
  timezone: string;
}

/** The reviews of `documentIds` that `actor` may see, ordered by facility name. */
export function selectVisibleReviews(
  executor: QueryExecutor,
  actor: DocumentActor,
  documentIds: string[],
): Promise<FacilityReviewRow[]> {
  return executor
    .select({
      ...getTableColumns(documentReviews),
      facilityName: facilities.name,
      timezone: facilities.timezone,
    })
    .from(documentReviews)
    .innerJoin(documents, eq(documents.id, documentReviews.documentId))
    .innerJoin(facilities, eq(facilities.id, documentReviews.facilityId))
    .where(
      and(
        inArray(documentReviews.documentId, documentIds),
        actor.role === "admin" ? eq(documentReviews.facilityId, actor.facilityId) : undefined,
        buildActiveReviewCondition(),
      ),
    )
    .orderBy(facilities.name);
}

/** Returns false when the facility already has a review of the document, which stays unchanged. */
export async function insertReview(
  executor: QueryExecutor,
  values: typeof documentReviews.$inferInsert,
): Promise<boolean> {
  const rows = await executor
    .insert(documentReviews)
    .values(values)
    .onConflictDoNothing()
    .returning();
  return rows.length > 0;
}
