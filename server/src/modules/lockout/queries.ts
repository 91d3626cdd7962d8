import { and, desc, eq, getTableColumns, or, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import {
  documentReviews,
  facilityEmployees,
  type FacilityVendorRow,
  facilityVendors,
} from "../../db/schema/approvals.js";
import { type DocumentRow, documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { vendors } from "../../db/schema/vendors.js";
import {
  buildLapsedCondition,
  HAS_SUBMITTED_RENEWAL,
  IS_SUBJECT_TO_LOCKOUT,
  OWNER_SUBMISSION_JOIN,
} from "../expiry/documentConditions.js";
import { DOCUMENT_SUMMARY_COLUMNS, type DocumentSummary } from "../expiry/documentSummary.js";

export interface LockScope {
  facilityId?: string;
  vendorId?: string;
}

export interface LockableLink extends FacilityVendorRow {
  timezone: string;
}

export interface LapsedDocument extends Pick<DocumentRow, "id" | "vendorId" | "ownerId" | "type"> {
  facilityId: string;
}

interface VendorLockRow {
  facilityId: string;
  facilityName: string;
  document: DocumentSummary;
  hasSubmittedRenewal: boolean;
}

export async function lockVendorLinks(transaction: QueryExecutor, scope: LockScope): Promise<void> {
  await transaction
    .select({ vendorId: facilityVendors.vendorId })
    .from(facilityVendors)
    .where(buildLinkScope(scope))
    .orderBy(facilityVendors.facilityId, facilityVendors.vendorId)
    .for("update");
}

/** The links in `scope` that are locked or can become locked. */
export function selectLockableLinks(
  executor: QueryExecutor,
  scope: LockScope,
): Promise<LockableLink[]> {
  return executor
    .select({ ...getTableColumns(facilityVendors), timezone: facilities.timezone })
    .from(facilityVendors)
    .innerJoin(facilities, eq(facilities.id, facilityVendors.facilityId))
    .where(
      and(
        buildLinkScope(scope),
        or(
          eq(facilityVendors.status, "locked"),
          and(eq(facilityVendors.status, "approved"), eq(facilities.lockoutOnExpiry, true)),
        ),
      ),
    )
    .orderBy(facilityVendors.facilityId, facilityVendors.vendorId);
}

/** The documents that lock a vendor on `today`: company documents first, then the last to expire. */
export function selectLapsedDocuments(
  executor: QueryExecutor,
  { facilityId, vendorId }: LockScope,
  today: string,
): Promise<LapsedDocument[]> {
  return executor
    .select({
      id: documents.id,
      facilityId: facilities.id,
      vendorId: documents.vendorId,
      ownerId: documents.ownerId,
      type: documents.type,
    })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .innerJoin(facilities, eq(facilities.id, documentReviews.facilityId))
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .leftJoin(facilityEmployees, OWNER_SUBMISSION_JOIN)
    .where(
      and(
        facilityId ? eq(facilities.id, facilityId) : undefined,
        vendorId ? eq(documents.vendorId, vendorId) : undefined,
        IS_SUBJECT_TO_LOCKOUT,
        buildLapsedCondition(today),
      ),
    )
    .orderBy(documents.ownerType, desc(documents.expiresOn), documents.id);
}

export function selectVendorLocks(
  executor: QueryExecutor,
  scope: LockScope,
): Promise<VendorLockRow[]> {
  return executor
    .select({
      facilityId: facilities.id,
      facilityName: facilities.name,
      document: DOCUMENT_SUMMARY_COLUMNS,
      hasSubmittedRenewal: HAS_SUBMITTED_RENEWAL,
    })
    .from(facilityVendors)
    .innerJoin(facilities, eq(facilities.id, facilityVendors.facilityId))
    .innerJoin(vendors, eq(vendors.id, facilityVendors.vendorId))
    .innerJoin(documents, eq(documents.id, facilityVendors.lapsedDocumentId))
    .innerJoin(
      documentReviews,
      and(
        eq(documentReviews.documentId, documents.id),
        eq(documentReviews.facilityId, facilities.id),
      ),
    )
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .where(and(buildLinkScope(scope), eq(facilityVendors.status, "locked")))
    .orderBy(facilities.name);
}

function buildLinkScope({ facilityId, vendorId }: LockScope): SQL | undefined {
  return and(
    facilityId ? eq(facilityVendors.facilityId, facilityId) : undefined,
    vendorId ? eq(facilityVendors.vendorId, vendorId) : undefined,
  );
}
