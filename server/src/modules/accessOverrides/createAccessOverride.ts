import type { LocationRow } from "../../db/schema/locations.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { InvalidFieldError } from "../../errors.js";
import { addMilliseconds, HOUR_MS } from "../../utils/durations.js";
import { resolveLocalDateTime } from "../../utils/zonedTime.js";
import { type AdminActor, getDisplayName } from "../auth/actor.js";
import { getEmployeeRow } from "../employees/queries.js";
import { getFacilityRow } from "../facilities/queries.js";
import { assertNotOwnEntry } from "../visits/assertNotOwnEntry.js";
import { checkArrival } from "../visits/checkArrival.js";
import { getActiveLocation } from "../visits/getActiveLocation.js";
import { startVisit } from "../visits/startVisit.js";
import { getOverride, insertOverride } from "./queries.js";
import { recordOverrideChange } from "./recordOverrideChange.js";
import type { AccessOverride, NewAccessOverride } from "./schemas.js";

export async function createAccessOverride(
  context: RequestContext<AdminActor>,
  input: NewAccessOverride,
): Promise<AccessOverride> {
  const { actor, database } = context;
  const { employeeId, locationId, durationHours, reason } = input;
  const location = await getActiveLocation(database, actor, locationId);
  await getEmployeeRow(database, actor, employeeId);
  await assertNotOwnEntry(database, actor, employeeId);
  const { timezone } = await getFacilityRow(database, actor.facilityId);

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const { id } = await insertOverride(transaction, {
      ...resolvePeriod(input, timezone, currentTime),
      facilityId: actor.facilityId,
      locationId,
      employeeId,
      reason,
      createdByName: getDisplayName(actor),
    });
    const override = await getOverride(transaction, actor, id);
    await recordOverrideChange(unitOfWork, actor, override, {
      action: "access_override.create",
      details: { reason, durationHours },
    });
    await supersedeResolvedAlarm(unitOfWork, actor, employeeId, location);
    return override;
  });
}

function resolvePeriod(
  { startLocal, durationHours }: NewAccessOverride,
  timezone: string,
  currentTime: Date,
): { start: Date; end: Date } {
  const start = startLocal ? resolveLocalDateTime("startLocal", startLocal, timezone) : currentTime;
  const end = addMilliseconds(start, durationHours * HOUR_MS);
  if (end <= currentTime) {
    throw new InvalidFieldError(
      "startLocal",
      "plus durationHours must be in the future",
      "override_in_past",
    );
  }
  return { start, end };
}

/** Replaces the employee's alarm at `location` with a request, if the check now passes. */
async function supersedeResolvedAlarm(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  employeeId: string,
  location: LocationRow,
): Promise<void> {
  const arrival = await checkArrival(unitOfWork, actor, employeeId, location);
  if (arrival.alarm && arrival.evaluation.failures.length === 0) {
    await startVisit(unitOfWork, actor, arrival, arrival.alarm);
  }
}
