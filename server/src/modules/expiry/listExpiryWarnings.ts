import { and, eq, gte, isNull, lte, not, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { documentReviews, facilityEmployees } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { vendors } from "../../db/schema/vendors.js";
import { countDaysBetween, getLocalDate } from "../../utils/zonedTime.js";
import {
  HAS_APPROVED_REPLACEMENT,
  HAS_SUBMITTED_RENEWAL,
  IS_SUBJECT_TO_LOCKOUT,
  OWNER_SUBMISSION_JOIN,
} from "./documentConditions.js";
import { DOCUMENT_SUMMARY_COLUMNS, type DocumentSummary } from "./documentSummary.js";
import type { ExpiryWarning } from "./schemas.js";

const FIXED_THRESHOLD_DAYS = [7, 1];

/** Apply to a document that is shared with no facility. */
const DEFAULT_SETTINGS = { timezone: "UTC", warnDays: 30 };

interface WarningScope {
  vendorId?: string;
  ownerId?: string;
}

/** One document at one facility. */
interface WarningCandidate {
  document: DocumentSummary;
  facility: { name: string; timezone: string; warnDays: number } | null;
  isSubjectToLockout: boolean;
  hasSubmittedRenewal: boolean;
}

export interface ThresholdWarning extends ExpiryWarning {
  /** The most urgent threshold that the document has crossed at any facility. */
  thresholdDays: number;
}

/** One warning per document that has crossed a threshold and has not expired, soonest first. */
export async function listExpiryWarnings(
  executor: QueryExecutor,
  scope: WarningScope,
  currentTime: Date,
): Promise<ThresholdWarning[]> {
  const warningsByDocumentId = new Map<string, ThresholdWarning>();

  for (const candidate of await selectCandidates(executor, scope, currentTime)) {
    const warning = evaluateCandidate(candidate, currentTime);
    if (!warning) continue;
    const otherWarning = warningsByDocumentId.get(warning.document.id);
    warningsByDocumentId.set(
      warning.document.id,
      otherWarning ? mergeWarnings(otherWarning, warning) : warning,
    );
  }
  return [...warningsByDocumentId.values()];
}

function evaluateCandidate(
  { document, facility, isSubjectToLockout, hasSubmittedRenewal }: WarningCandidate,
  currentTime: Date,
): ThresholdWarning | null {
  const { timezone, warnDays } = facility ?? DEFAULT_SETTINGS;
  const daysLeft = countDaysBetween(getLocalDate(currentTime, timezone), document.expiresOn);
  const crossedThresholds = [warnDays, ...FIXED_THRESHOLD_DAYS].filter((days) => daysLeft <= days);
  if (daysLeft < 0 || crossedThresholds.length === 0) return null;

  return {
    document,
    daysLeft,
    thresholdDays: Math.min(...crossedThresholds),
    lockoutFacilityNames: facility && isSubjectToLockout ? [facility.name] : [],
    hasSubmittedRenewal,
  };
}

function mergeWarnings(first: ThresholdWarning, second: ThresholdWarning): ThresholdWarning {
  return {
    document: first.document,
    daysLeft: Math.min(first.daysLeft, second.daysLeft),
    thresholdDays: Math.min(first.thresholdDays, second.thresholdDays),
    lockoutFacilityNames: [...first.lockoutFacilityNames, ...second.lockoutFacilityNames],
    hasSubmittedRenewal: first.hasSubmittedRenewal && second.hasSubmittedRenewal,
  };
}

function selectCandidates(
  executor: QueryExecutor,
  { vendorId, ownerId }: WarningScope,
  currentTime: Date,
): Promise<WarningCandidate[]> {
  const utcDate = sql`${getLocalDate(currentTime, "UTC")}::date`;
  const warnDays = sql`coalesce(${facilities.warnDays}, ${DEFAULT_SETTINGS.warnDays})`;

  return executor
    .select({
      document: DOCUMENT_SUMMARY_COLUMNS,
      facility: {
        name: facilities.name,
        timezone: facilities.timezone,
        warnDays: facilities.warnDays,
      },
      isSubjectToLockout: sql<boolean>`${IS_SUBJECT_TO_LOCKOUT} is true`,
      hasSubmittedRenewal: HAS_SUBMITTED_RENEWAL,
    })
    .from(documents)
    .innerJoin(vendors, eq(vendors.id, documents.vendorId))
    .leftJoin(employees, eq(employees.id, documents.ownerId))
    .leftJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .leftJoin(facilities, eq(facilities.id, documentReviews.facilityId))
    .leftJoin(facilityEmployees, OWNER_SUBMISSION_JOIN)
    .where(
      and(
        vendorId ? eq(documents.vendorId, vendorId) : undefined,
        ownerId ? eq(documents.ownerId, ownerId) : undefined,
        // A facility's date is within one day of the UTC date.
        gte(documents.expiresOn, sql`${utcDate} - 1`),
        lte(
          documents.expiresOn,
          sql`${utcDate} + 1 + greatest(${warnDays}, ${Math.max(...FIXED_THRESHOLD_DAYS)})`,
        ),
        sql`${documentReviews.status} is distinct from 'rejected'`,
        isNull(employees.disabledAt),
        not(HAS_APPROVED_REPLACEMENT),
      ),
    )
    .orderBy(documents.expiresOn, documents.id, facilities.name);
}
