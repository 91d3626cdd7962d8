import { and, between, eq, isNotNull, isNull, not, or, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { countUpToLimit } from "../../db/countUpToLimit.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { documentReviews, facilityEmployees } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { vendors } from "../../db/schema/vendors.js";
import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { getLinkedVendorRow } from "../vendors/queries.js";
import {
  CAN_EXPIRE,
  HAS_APPROVED_REPLACEMENT,
  HAS_SUBMITTED_RENEWAL,
  OWNER_SUBMISSION_JOIN,
} from "./documentConditions.js";
import { DOCUMENT_SUMMARY_COLUMNS } from "./documentSummary.js";
import type { ExpiringDocument, ExpiringDocumentQuery } from "./schemas.js";

const LOOKAHEAD_DAYS = 30;

const EXPIRY_ORDER: PageOrder = {
  sortColumn: documents.expiresOn,
  idColumn: documents.id,
  direction: "asc",
};

/** The facility's documents that expire within 30 days and have no approved replacement. */
export async function listExpiringDocuments(
  { actor, clock, database }: RequestContext<AdminActor>,
  query: ExpiringDocumentQuery,
): Promise<Page<ExpiringDocument>> {
  const { timezone } = await getFacilityRow(database, actor.facilityId);
  const today = getLocalDate(clock.getCurrentTime(), timezone);
  const vendor = query.vendorId
    ? await getLinkedVendorRow(database, actor.facilityId, query.vendorId)
    : undefined;

  const rows = await database
    .select({
      ...DOCUMENT_SUMMARY_COLUMNS,
      vendorName: vendors.name,
      daysLeft: sql<number>`${documents.expiresOn} - ${today}::date`,
      hasSubmittedRenewal: HAS_SUBMITTED_RENEWAL,
    })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .innerJoin(vendors, eq(vendors.id, documents.vendorId))
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .leftJoin(facilityEmployees, OWNER_SUBMISSION_JOIN)
    .where(
      and(
        buildExpiringCondition(actor.facilityId, today),
        vendor && eq(documents.vendorId, vendor.id),
        buildCursorCondition(EXPIRY_ORDER, query.cursor),
      ),
    )
    .orderBy(...buildOrderBy(EXPIRY_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.expiresOn);
}

/** `today` is the facility's date. */
export function countExpiringDocuments(
  executor: QueryExecutor,
  facilityId: string,
  today: string,
): Promise<number> {
  const query = executor
    .select({ id: documents.id })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .leftJoin(facilityEmployees, OWNER_SUBMISSION_JOIN)
    .where(buildExpiringCondition(facilityId, today))
    .orderBy(...buildOrderBy(EXPIRY_ORDER));
  return countUpToLimit(executor, query);
}

function buildExpiringCondition(facilityId: string, today: string): SQL | undefined {
  return and(
    eq(documentReviews.facilityId, facilityId),
    CAN_EXPIRE,
    between(documents.expiresOn, today, sql`${today}::date + ${LOOKAHEAD_DAYS}::int`),
    or(eq(documents.ownerType, "vendor"), isNotNull(facilityEmployees.employeeId)),
    isNull(employees.disabledAt),
    not(HAS_APPROVED_REPLACEMENT),
  );
}
