import type { RollCallRow } from "../../db/schema/rollCalls.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getFacilityStaffRoom, getMembershipRoom } from "../../gateways/realtime/rooms.js";

/** Reaches staff whatever their location limit, because all of them see the facility's totals. */
export function emitRollCallChange(
  unitOfWork: UnitOfWork,
  rollCall: RollCallRow,
  employeeIds: string[],
): void {
  unitOfWork.emitAfterCommit({
    entityType: "roll_call",
    entityId: rollCall.id,
    rooms: [getFacilityStaffRoom(rollCall.facilityId), ...employeeIds.map(getMembershipRoom)],
  });
}
