import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { type FacilityActor, getDisplayName } from "../auth/actor.js";
import { hasLocationLimit } from "../auth/locationLimit.js";
import { getFacilityRow } from "../facilities/queries.js";
import { emitRollCallChange } from "./emitRollCallChange.js";
import { selectEmployeeIds } from "./entryQueries.js";
import { getRollCall } from "./getRollCall.js";
import { lockRollCalls, updateRollCallRow } from "./queries.js";
import type { RollCall } from "./schemas.js";

/** A roll call that has already ended is returned unchanged. */
export function endRollCall(
  context: RequestContext<FacilityActor>,
  rollCallId: string,
): Promise<RollCall> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    await lockRollCalls(transaction, actor.facilityId);
    const rollCall = await getRollCall(transaction, actor, rollCallId);
    if (rollCall.endedAt) return rollCall;

    const unaccountedCount = rollCall.entryCount - rollCall.safeCount;
    if (hasLocationLimit(actor) && unaccountedCount > countVisibleUnaccounted(rollCall)) {
      throw new ConflictError(
        "unaccounted_at_other_locations",
        `Roll call ${rollCallId} has unaccounted entries outside the actor's locationIds`,
      );
    }

    await updateRollCallRow(transaction, rollCallId, {
      endedAt: currentTime,
      endedByName: getDisplayName(actor),
    });
    const facility = await getFacilityRow(transaction, actor.facilityId);
    await recordAuditEvent(unitOfWork, actor, {
      action: "roll_call.end",
      facilityId: facility.id,
      subjectId: rollCallId,
      subjectName: facility.name,
      details: { recordCount: unaccountedCount },
    });
    emitRollCallChange(unitOfWork, rollCall, await selectEmployeeIds(transaction, rollCallId));
    return getRollCall(transaction, actor, rollCallId);
  });
}

function countVisibleUnaccounted({ entries }: RollCall): number {
  return entries.filter(({ isSafe }) => !isSafe).length;
}
