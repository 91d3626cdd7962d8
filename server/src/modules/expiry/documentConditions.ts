// SQL conditions for queries that join `documents` with `documentReviews`.
import { and, eq, exists, gte, inArray, isNull, lt, ne, not, or, type SQL, sql } from "drizzle-orm";
import { alias, QueryBuilder } from "drizzle-orm/pg-core";
import { documentReviews, facilityEmployees } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";

const siblings = alias(documents, "siblings");
const siblingReviews = alias(documentReviews, "sibling_reviews");
const SIBLING_START = sql`coalesce(${siblings.issuedOn}, '-infinity')`;
const SIBLING_END = sql`coalesce(${siblings.expiresOn}, 'infinity')`;

export const CAN_EXPIRE = inArray(documentReviews.status, ["submitted", "approved"]);

/** Joins the submission of a personal document's owner to the reviewing facility. */
export const OWNER_SUBMISSION_JOIN = and(
  eq(facilityEmployees.facilityId, documentReviews.facilityId),
  eq(facilityEmployees.employeeId, documents.ownerId),
);

/**
 * The facility locks the vendor when this document lapses. Requires joins of `facilities`,
 * `employees` and `facilityEmployees`.
 */
export const IS_SUBJECT_TO_LOCKOUT = and(
  eq(facilities.lockoutOnExpiry, true),
  or(
    and(
      eq(documents.ownerType, "vendor"),
      sql`${documents.type} = any(${facilities.requiredVendorDocumentTypes})`,
    ),
    and(
      eq(facilityEmployees.status, "approved"),
      isNull(employees.disabledAt),
      sql`${documents.type} = any(${facilities.requiredEmployeeDocumentTypes})`,
    ),
  ),
);

/** An approved document, uploaded later, continues the coverage without a gap. */
export const HAS_APPROVED_REPLACEMENT = buildSiblingCondition(
  eq(siblingReviews.status, "approved"),
  gte(siblings.createdAt, documents.createdAt),
  sql`${SIBLING_START} <= ${documents.expiresOn} + 1`,
  sql`${SIBLING_END} > ${documents.expiresOn}`,
);

export const HAS_SUBMITTED_RENEWAL = buildSiblingCondition(
  eq(siblingReviews.status, "submitted"),
  sql`${SIBLING_END} > ${documents.expiresOn}`,
).mapWith(Boolean);

/** The document has expired and no approved one is valid, in the sense of `getDocumentValidity`. */
export function buildLapsedCondition(today: string): SQL | undefined {
  const hasValidSibling = buildSiblingCondition(
    eq(siblingReviews.status, "approved"),
    sql`${today}::date between ${SIBLING_START} and ${SIBLING_END}`,
  );
  return and(
    ne(documentReviews.status, "rejected"),
    lt(documents.expiresOn, today),
    not(hasValidSibling),
  );
}

/** A sibling is a document of the same owner and type that is shared with the same facility. */
function buildSiblingCondition(...conditions: SQL[]): SQL {
  return exists(
    new QueryBuilder({ casing: "snake_case" })
      .select({ id: siblings.id })
      .from(siblings)
      .innerJoin(siblingReviews, eq(siblingReviews.documentId, siblings.id))
      .where(
        and(
          eq(siblings.ownerId, documents.ownerId),
          eq(siblings.type, documents.type),
          eq(siblingReviews.facilityId, documentReviews.facilityId),
          ...conditions,
        ),
      ),
  );
}
