import { and, desc, eq, inArray, lt, max, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  type DocumentReviewRow,
  documentReviews,
  type FacilityEmployeeRow,
  facilityEmployees,
} from "../../db/schema/approvals.js";
import { type AuditEventRow, auditEvents } from "../../db/schema/auditEvents.js";
import { type DocumentRow, documents } from "../../db/schema/documents.js";
import { portraits } from "../../db/schema/employees.js";

/** Returns false when the review already has this status and reason. */
export async function updateDocumentReview(
  executor: QueryExecutor,
  { facilityId, documentId, ...changes }: DocumentReviewRow,
): Promise<boolean> {
  const { status, reason } = documentReviews;
  const { rowCount } = await executor
    .update(documentReviews)
    .set(changes)
    .where(
      and(
        eq(documentReviews.facilityId, facilityId),
        eq(documentReviews.documentId, documentId),
        sql`(${status}, ${reason}) is distinct from (${changes.status}, ${changes.reason})`,
      ),
    );
  return rowCount === 1;
}

/** Returns false when the submission already has this status and reason. */
export async function updateEmployeeReview(
  executor: QueryExecutor,
  { facilityId, employeeId, ...changes }: FacilityEmployeeRow,
): Promise<boolean> {
  const { status, reason } = facilityEmployees;
  const { rowCount } = await executor
    .update(facilityEmployees)
    .set(changes)
    .where(
      and(
        eq(facilityEmployees.facilityId, facilityId),
        eq(facilityEmployees.employeeId, employeeId),
        sql`(${status}, ${reason}) is distinct from (${changes.status}, ${changes.reason})`,
      ),
    );
  return rowCount === 1;
}

export async function findPortraitOwnerId(
  executor: QueryExecutor,
  portraitId: string,
): Promise<string | undefined> {
  const [portrait] = await executor.select().from(portraits).where(eq(portraits.id, portraitId));
  return portrait?.employeeId;
}

export async function findLastRejection(
  executor: QueryExecutor,
  facilityId: string,
  employeeId: string,
): Promise<AuditEventRow | undefined> {
  const [event] = await executor
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.subjectId, employeeId),
        eq(auditEvents.facilityId, facilityId),
        eq(auditEvents.action, "employee.reject"),
      ),
    )
    .orderBy(desc(auditEvents.sequenceNumber))
    .limit(1);
  return event;
}

/** The last day covered by the certificates that the facility held before `document`. */
export async function findPreviousExpiry(
  executor: QueryExecutor,
  facilityId: string,
  document: DocumentRow,
): Promise<string | null> {
  const rows = await executor
    .select({ expiresOn: max(documents.expiresOn) })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .where(
      and(
        eq(documents.ownerId, document.ownerId),
        eq(documents.type, document.type),
        lt(documents.expiresOn, document.expiresOn ?? "infinity"),
        eq(documentReviews.facilityId, facilityId),
        inArray(documentReviews.status, ["approved", "expired"]),
      ),
    );
  return getSingleRow(rows).expiresOn;
}
