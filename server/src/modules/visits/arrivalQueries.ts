import { and, eq, inArray, lt, or, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { documentReviews } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { type LocationRow, locations } from "../../db/schema/locations.js";
import { visits } from "../../db/schema/visits.js";
import { NotFoundError } from "../../errors.js";
import { CAN_EXPIRE } from "../expiry/documentConditions.js";
import { type NamedVisitRow, selectVisits } from "./queries.js";
import { isOpen, OPEN_STATES } from "./visitStates.js";

export interface CurrentVisits {
  /** The employee's open visit at any location of the facility. */
  openVisit: NamedVisitRow | undefined;
  /** The employee's undecided alarm at this location. */
  alarm: NamedVisitRow | undefined;
}

const selectScannedLocation = definePreparedQuery("select_scanned_location", (executor) =>
  executor
    .select()
    .from(locations)
    .where(and(eq(locations.qrToken, sql.placeholder("qrToken")), eq(locations.active, true))),
);

export async function getLocationByQrToken(
  executor: QueryExecutor,
  qrToken: string,
): Promise<LocationRow> {
  const [location] = await selectScannedLocation(executor, { qrToken });
  if (!location) throw new NotFoundError("Location", "with this qrToken", "code_not_recognized");
  return location;
}

const lockUnfinishedVisits = definePreparedQuery("lock_unfinished_visits", (executor) =>
  selectVisits(
    executor,
    and(
      eq(visits.employeeId, sql.placeholder("employeeId")),
      eq(visits.facilityId, sql.placeholder("facilityId")),
      // A cached plan can use a partial index only when the state is a literal.
      or(
        inArray(visits.state, OPEN_STATES).inlineParams(),
        and(
          eq(visits.state, "alarm").inlineParams(),
          eq(visits.locationId, sql.placeholder("locationId")),
        ),
      ),
    ),
  ).for("update", { of: visits }),
);

export async function lockCurrentVisits(
  transaction: QueryExecutor,
  employeeId: string,
  location: LocationRow,
): Promise<CurrentVisits> {
  const { facilityId, id: locationId } = location;
  const rows = await lockUnfinishedVisits(transaction, { employeeId, facilityId, locationId });
  return { openVisit: rows.find(isOpen), alarm: rows.find(({ state }) => state === "alarm") };
}

const selectNewlyExpiredDocuments = definePreparedQuery("select_newly_expired", (executor) =>
  executor
    .select({ id: documents.id })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .where(
      and(
        eq(documents.vendorId, sql.placeholder("vendorId")),
        lt(documents.expiresOn, sql.placeholder("today")),
        eq(documentReviews.facilityId, sql.placeholder("facilityId")),
        CAN_EXPIRE,
      ),
    ),
);

/** Counts a vendor's documents that ended before `today` and that the expiry job has yet to mark. */
export async function countNewlyExpiredDocuments(
  executor: QueryExecutor,
  { facilityId, vendorId }: { facilityId: string; vendorId: string },
  today: string,
): Promise<number> {
  const rows = await selectNewlyExpiredDocuments(executor, { facilityId, vendorId, today });
  return rows.length;
}
