import type { RollCallRow } from "../../db/schema/rollCalls.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { type FacilityActor, getDisplayName } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectEmployeeRecipients, selectStaffRecipients } from "../notifications/recipients.js";
import { emitRollCallChange } from "./emitRollCallChange.js";
import { insertOnSiteEntries } from "./entryQueries.js";
import { getRollCall } from "./getRollCall.js";
import { findActiveRollCall, insertRollCall, lockRollCalls, updateRollCallRow } from "./queries.js";
import type { RollCall } from "./schemas.js";

interface StartedRollCall {
  rollCall: RollCallRow;
  facilityName: string;
  employeeIds: string[];
}

/**
 * Returns the active roll call when there is one. A new one covers the whole facility even when
 * `actor` has a location limit, so that nobody on site is left out of an evacuation.
 */
export function startRollCall(context: RequestContext<FacilityActor>): Promise<RollCall> {
  const { actor } = context;
  const { facilityId } = actor;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    await lockRollCalls(transaction, facilityId);
    const activeRollCall = await findActiveRollCall(transaction, actor);
    if (activeRollCall) return getRollCall(transaction, actor, activeRollCall.id);

    const rollCall = await insertRollCall(transaction, {
      facilityId,
      startedAt: currentTime,
      startedByName: getDisplayName(actor),
    });
    const entries = await insertOnSiteEntries(transaction, rollCall);
    await updateRollCallRow(transaction, rollCall.id, { entryCount: entries.length });
    const employeeIds = entries.map(({ employeeId }) => employeeId);
    const { name: facilityName } = await getFacilityRow(transaction, facilityId);

    await recordAuditEvent(unitOfWork, actor, {
      action: "roll_call.start",
      facilityId,
      subjectId: rollCall.id,
      subjectName: facilityName,
      details: { recordCount: entries.length },
    });
    emitRollCallChange(unitOfWork, rollCall, employeeIds);
    await notifyParticipants(unitOfWork, actor, { rollCall, facilityName, employeeIds });
    return getRollCall(transaction, actor, rollCall.id);
  });
}

async function notifyParticipants(
  unitOfWork: UnitOfWork,
  actor: FacilityActor,
  { rollCall, facilityName, employeeIds }: StartedRollCall,
): Promise<void> {
  const { transaction } = unitOfWork;
  const input = {
    params: { facilityName },
    subjectType: "roll_call",
    subjectId: rollCall.id,
  } as const;

  const employees = await selectEmployeeRecipients(transaction, employeeIds);
  await notifyRecipients(unitOfWork, employees, { ...input, kind: "evacuation" });

  const staff = await selectStaffRecipients(transaction, { facilityId: actor.facilityId });
  const otherStaff = staff.filter(({ membershipId }) => membershipId !== actor.membershipId);
  await notifyRecipients(unitOfWork, otherStaff, { ...input, kind: "roll_call_started" });
}
