import { and, eq, inArray, lt, or } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { documentReviews } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { type LocationRow, locations } from "../../db/schema/locations.js";
import { visits } from "../../db/schema/visits.js";
import { NotFoundError } from "../../errors.js";
import { lockVisits, type NamedVisitRow } from "./queries.js";
import { isOpen, OPEN_STATES } from "./visitStates.js";

export interface CurrentVisits {
  /** The employee's open visit at any location of the facility. */
  openVisit: NamedVisitRow | undefined;
  /** The employee's undecided alarm at this location. */
  alarm: NamedVisitRow | undefined;
}

export async function getLocationByQrToken(
  executor: QueryExecutor,
  qrToken: string,
): Promise<LocationRow> {
  const [location] = await executor
    .select()
    .from(locations)
    .where(and(eq(locations.qrToken, qrToken), eq(locations.active, true)));
  if (!location) throw new NotFoundError("Location", "with this qrToken", "code_not_recognized");
  return location;
}

export async function lockCurrentVisits(
  transaction: QueryExecutor,
  employeeId: string,
  location: LocationRow,
): Promise<CurrentVisits> {
  const rows = await lockVisits(
    transaction,
    and(
      eq(visits.employeeId, employeeId),
      eq(visits.facilityId, location.facilityId),
      or(
        inArray(visits.state, OPEN_STATES),
        and(eq(visits.state, "alarm"), eq(visits.locationId, location.id)),
      ),
    ),
  );
  return { openVisit: rows.find(isOpen), alarm: rows.find(({ state }) => state === "alarm") };
}

/** Counts a vendor's documents that ended before `today` and that the expiry job has yet to mark. */
export async function countNewlyExpiredDocuments(
  executor: QueryExecutor,
  { facilityId, vendorId }: { facilityId: string; vendorId: string },
  today: string,
): Promise<number> {
  const rows = await executor
    .select({ id: documents.id })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .where(
      and(
        eq(documents.vendorId, vendorId),
        lt(documents.expiresOn, today),
        eq(documentReviews.facilityId, facilityId),
        eq(documentReviews.status, "approved"),
      ),
    );
  return rows.length;
}
