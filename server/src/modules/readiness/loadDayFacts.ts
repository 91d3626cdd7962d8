import type { QueryExecutor } from "../../db/client.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AccessFacts } from "../access/AccessFacts.js";
import { loadAccessFacts } from "../access/loadAccessFacts.js";
import { type LapsedDocument, selectLapsedDocuments } from "../lockout/queries.js";
import type { VendorFacility } from "../vendors/schemas.js";
import { type ActiveLocation, selectActiveLocations } from "./queries.js";

/** The access facts as they stand on `date`. */
export interface DayFacts extends AccessFacts {
  date: string;
  isToday: boolean;
  locations: ActiveLocation[];
}

interface DayFactsFilter {
  vendorId: string;
  facilities: VendorFacility[];
  employeeIds: string[];
  currentTime: Date;
  /** Default: each facility's current date. */
  date?: string;
}

/** Returns the facts of each employee at each of `facilities` to which they are submitted. */
export async function loadDayFacts(
  executor: QueryExecutor,
  { vendorId, facilities, employeeIds, currentTime, date: requestedDate }: DayFactsFilter,
): Promise<DayFacts[]> {
  const facilityIds = facilities.map(({ facilityId }) => facilityId);
  const days = facilities.map(({ facilityId, timezone }) => {
    const today = getLocalDate(currentTime, timezone);
    const date = requestedDate ?? today;
    return { facilityId, date, isToday: date === today };
  });

  const allFacts = await loadAccessFacts(executor, { employeeIds, facilityIds, currentTime });
  const allLocations = await selectActiveLocations(executor, facilityIds);

  // Time zones span at most three dates, which bounds the number of queries.
  const lapsesByDate = new Map<string, LapsedDocument[]>();
  for (const date of new Set(days.map((day) => day.date))) {
    lapsesByDate.set(date, await selectLapsedDocuments(executor, { vendorId }, date));
  }

  return days.flatMap(({ facilityId, date, isToday }) => {
    const isAtFacility = (record: { facilityId: string }): boolean =>
      record.facilityId === facilityId;
    const locations = allLocations.filter(isAtFacility);
    const hasLapse = lapsesByDate.get(date)?.some(isAtFacility) ?? false;

    return allFacts
      .filter((facts) => isAtFacility(facts) && facts.employeeStatus !== null)
      .map((facts) => ({ ...predictLock(facts, hasLapse), date, isToday, locations }));
  });
}

/** The stored lock is only as recent as the expiry job, and says nothing about another date. */
function predictLock(facts: AccessFacts, hasLapse: boolean): AccessFacts {
  const isLockable = facts.vendorStatus === "approved" || facts.vendorStatus === "locked";
  return isLockable ? { ...facts, vendorStatus: hasLapse ? "locked" : "approved" } : facts;
}
