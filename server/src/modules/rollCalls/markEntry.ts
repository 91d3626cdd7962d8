import type { RollCallEntryRow } from "../../db/schema/rollCalls.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError, InvalidFieldError } from "../../errors.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { getDisplayName } from "../auth/actor.js";
import { emitRollCallChange } from "./emitRollCallChange.js";
import { type EntryActor, lockEntry, updateEntryRow } from "./entryQueries.js";
import type { Mark, RollCallEntry } from "./schemas.js";

/**
 * Queued marks arrive late, repeated and out of order. The one with the newest `markedAt` wins, and
 * one made before `endedAt` is accepted after the roll call has ended.
 */
export async function markEntry(
  context: RequestContext<EntryActor>,
  entryId: string,
  mark: Mark,
): Promise<RollCallEntry> {
  const { actor } = context;
  const { isSafe } = mark;
  if (actor.role === "employee" && !isSafe) {
    throw new InvalidFieldError("isSafe", "must be true for the role employee");
  }

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const { entry, rollCall } = await lockEntry(transaction, actor, entryId);
    // A device's clock can be wrong, and a future markedAt would block every later mark.
    const markedAt = clampInstant(mark.markedAt ?? currentTime, rollCall.startedAt, currentTime);

    if (isRepeatedOrOutdated(entry, { isSafe, markedAt })) return entry;
    if (rollCall.endedAt && markedAt >= rollCall.endedAt) {
      throw new ConflictError("roll_call_ended", `Roll call ${rollCall.id} ended before markedAt`);
    }

    if (isSafe !== entry.isSafe) {
      await recordAuditEvent(unitOfWork, actor, {
        action: isSafe ? "roll_call.mark_safe" : "roll_call.unmark_safe",
        facilityId: rollCall.facilityId,
        locationId: entry.locationId,
        subjectId: entry.id,
        subjectName: entry.employeeName,
      });
    }
    emitRollCallChange(unitOfWork, rollCall, [entry.employeeId]);
    return updateEntryRow(transaction, entryId, {
      isSafe,
      markedAt,
      markedByName: getDisplayName(actor),
    });
  });
}

function clampInstant(instant: Date, minimum: Date, maximum: Date): Date {
  if (instant < minimum) return minimum;
  return instant > maximum ? maximum : instant;
}

function isRepeatedOrOutdated(
  entry: RollCallEntryRow,
  { isSafe, markedAt }: Required<Mark>,
): boolean {
  if (!entry.markedAt) return false;
  return isSafe === entry.isSafe ? markedAt <= entry.markedAt : markedAt < entry.markedAt;
}
