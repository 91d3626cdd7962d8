import { and, eq, gt, isNotNull, lt, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import {
  documentReviews,
  facilityEmployees,
  sentExpiryWarnings,
} from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { facilities, type FacilityRow } from "../../db/schema/facilities.js";
import { type Locale, users } from "../../db/schema/users.js";
import { vendors, vendorUsers } from "../../db/schema/vendors.js";
import type { Recipient } from "../notifications/recipients.js";
import { CAN_EXPIRE, OWNER_SUBMISSION_JOIN } from "./documentConditions.js";
import { DOCUMENT_SUMMARY_COLUMNS, type DocumentSummary } from "./documentSummary.js";

export interface OverdueDocument extends DocumentSummary {
  isEmployeeSubmitted: boolean;
}

export interface WarningRecipient extends Recipient {
  email: string;
  locale: Locale;
}

interface DocumentRecipient extends WarningRecipient {
  documentId: string;
  sentThresholdDays: number | null;
}

export function selectAllFacilities(executor: QueryExecutor): Promise<FacilityRow[]> {
  return executor.select().from(facilities);
}

/** The documents that expired before `today` and whose review at the facility does not say so yet. */
export function selectOverdueDocuments(
  executor: QueryExecutor,
  facilityId: string,
  today: string,
): Promise<OverdueDocument[]> {
  return executor
    .select({
      ...DOCUMENT_SUMMARY_COLUMNS,
      isEmployeeSubmitted: isNotNull(facilityEmployees.employeeId).mapWith(Boolean),
    })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .innerJoin(vendors, eq(vendors.id, documents.vendorId))
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .leftJoin(facilityEmployees, OWNER_SUBMISSION_JOIN)
    .where(
      and(eq(documentReviews.facilityId, facilityId), CAN_EXPIRE, lt(documents.expiresOn, today)),
    );
}

/** Returns false when another transaction has expired or rejected the review. */
export async function markReviewExpired(
  executor: QueryExecutor,
  {
    facilityId,
    documentId,
    updatedAt,
  }: { facilityId: string; documentId: string; updatedAt: Date },
): Promise<boolean> {
  const { rowCount } = await executor
    .update(documentReviews)
    .set({ status: "expired", updatedAt })
    .where(
      and(
        eq(documentReviews.facilityId, facilityId),
        eq(documentReviews.documentId, documentId),
        CAN_EXPIRE,
      ),
    );
  return rowCount === 1;
}

/** One row per document and recipient: the vendor's admins and the employee who owns it. */
export function selectDocumentRecipients(
  executor: QueryExecutor,
  documentIds: string[],
): Promise<DocumentRecipient[]> {
  // One array parameter, because a statement is limited to 65,535 parameters.
  const isListed = sql`${documents.id} = any(${sql.param(documentIds)})`;
  const sentWarningJoin = and(
    eq(sentExpiryWarnings.documentId, documents.id),
    eq(sentExpiryWarnings.userId, users.id),
  );
  const columns = {
    documentId: documents.id,
    userId: users.id,
    email: users.email,
    locale: users.locale,
    sentThresholdDays: sentExpiryWarnings.thresholdDays,
  };

  return unionAll(
    executor
      .select({ ...columns, membershipId: vendorUsers.id })
      .from(documents)
      .innerJoin(vendorUsers, eq(vendorUsers.vendorId, documents.vendorId))
      .innerJoin(users, eq(users.id, vendorUsers.userId))
      .leftJoin(sentExpiryWarnings, sentWarningJoin)
      .where(isListed),
    executor
      .select({ ...columns, membershipId: employees.id })
      .from(documents)
      .innerJoin(employees, eq(employees.id, documents.ownerId))
      .innerJoin(users, eq(users.id, employees.userId))
      .leftJoin(sentExpiryWarnings, sentWarningJoin)
      .where(isListed),
  );
}

/** Returns false when this threshold, or a more urgent one, is already recorded as sent. */
export async function markWarningSent(
  executor: QueryExecutor,
  values: typeof sentExpiryWarnings.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(sentExpiryWarnings)
    .values(values)
    .onConflictDoUpdate({
      target: [sentExpiryWarnings.documentId, sentExpiryWarnings.userId],
      set: { thresholdDays: values.thresholdDays },
      setWhere: gt(sentExpiryWarnings.thresholdDays, values.thresholdDays),
    });
  return rowCount === 1;
}
