import { and, eq, gte, inArray, isNull, lt, notInArray, or, type SQL, sql } from "drizzle-orm";
import { foldCaseAndAccents } from "../../db/foldCaseAndAccents.js";
import { auditEvents, buildNameVector, IS_NOT_VISIT_EVENT } from "../../db/schema/auditEvents.js";
import { InvalidFieldError } from "../../errors.js";
import { getDayRange } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { buildLocationLimit, hasLocationLimit } from "../auth/locationLimit.js";
import { listCategoryActions } from "./categories.js";
import type { AuditFilter } from "./schemas.js";

/** The events that `actor` may read and that match the filter. */
export function buildAuditCondition(
  actor: AdminActor,
  { category, search, fromDate, toDate }: AuditFilter,
  timezone: string,
): SQL | undefined {
  if (fromDate && toDate && toDate < fromDate) {
    throw new InvalidFieldError("toDate", `must not be before fromDate ${fromDate}`);
  }
  return and(
    eq(auditEvents.facilityId, actor.facilityId),
    hasLocationLimit(actor) ? buildLimitedAdminScope(actor) : undefined,
    category ? inArray(auditEvents.action, listCategoryActions(category)) : undefined,
    category && category !== "visits" ? IS_NOT_VISIT_EVENT : undefined,
    search ? buildNameCondition(search) : undefined,
    fromDate ? gte(auditEvents.createdAt, getDayRange(fromDate, timezone).start) : undefined,
    toDate ? lt(auditEvents.createdAt, getDayRange(toDate, timezone).end) : undefined,
  );
}

/** A limited admin may list neither the staff nor other admins' reports. */
function buildLimitedAdminScope(actor: AdminActor): SQL | undefined {
  return and(
    or(isNull(auditEvents.locationId), buildLocationLimit(actor, auditEvents.locationId)),
    notInArray(auditEvents.action, listCategoryActions("staff")),
    or(
      notInArray(auditEvents.action, listCategoryActions("reports")),
      eq(auditEvents.actorUserId, actor.userId),
    ),
  );
}

function buildNameCondition(search: string): SQL {
  // Quoting makes each word a tsquery literal, in which quotes and backslashes are doubled.
  const prefixes = search.split(/\s+/).map((word) => `'${word.replace(/['‘’\\]/g, "$&$&")}':*`);
  const queryText = foldCaseAndAccents(prefixes.join(" & "));
  return sql`${buildNameVector(auditEvents)} @@ to_tsquery('simple', ${queryText})`;
}
