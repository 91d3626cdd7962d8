import { and, eq, inArray } from "drizzle-orm";
import { type VisitFlag, visits } from "../../db/schema/visits.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { changeVisit, emitVisitChange } from "./changeVisit.js";
import { getVisitParams, selectDeskRecipients } from "./notifyStaff.js";
import { lockVisits, type NamedVisitRow, updateVisitRow } from "./queries.js";
import { OPEN_STATES } from "./visitStates.js";

interface FlagInput {
  facilityId?: string;
  vendorId?: string;
  employeeId?: string;
  flag: VisitFlag;
}

/** Flags the matching visits of people on site and alerts the desk, once per visit and flag. */
export async function flagOpenVisits(unitOfWork: UnitOfWork, input: FlagInput): Promise<void> {
  const { flag } = input;
  for (const visit of await lockGrantedVisits(unitOfWork, input)) {
    if (visit.flags.includes(flag)) continue;

    await changeVisit(unitOfWork, null, visit, {
      action: "visit.flag",
      changes: { flags: [...visit.flags, flag] },
    });
    await notifyRecipients(unitOfWork, await selectDeskRecipients(unitOfWork.transaction, visit), {
      kind: "visit_flagged",
      params: { ...getVisitParams(visit), flag },
      subjectType: "visit",
      subjectId: visit.id,
    });
  }
}

/** Removes `flag` from the matching visits of people on site, and keeps their other flags. */
export async function clearVisitFlags(unitOfWork: UnitOfWork, input: FlagInput): Promise<void> {
  for (const visit of await lockGrantedVisits(unitOfWork, input)) {
    if (!visit.flags.includes(input.flag)) continue;

    const flags = visit.flags.filter((flag) => flag !== input.flag);
    await updateVisitRow(unitOfWork.transaction, visit.id, { flags });
    emitVisitChange(unitOfWork, visit);
  }
}

/** Locks requests too: a concurrent grant is then either returned here or fails its own check. */
async function lockGrantedVisits(
  { transaction }: UnitOfWork,
  { facilityId, vendorId, employeeId }: FlagInput,
): Promise<NamedVisitRow[]> {
  const openVisits = await lockVisits(
    transaction,
    and(
      inArray(visits.state, OPEN_STATES),
      facilityId ? eq(visits.facilityId, facilityId) : undefined,
      vendorId ? eq(visits.vendorId, vendorId) : undefined,
      employeeId ? eq(visits.employeeId, employeeId) : undefined,
    ),
  );
  return openVisits.filter(({ state }) => state === "granted");
}
