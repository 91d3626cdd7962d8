import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getLocationStaffRooms } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";

interface LocationChange extends Omit<AuditEventInput, "facilityId"> {
  locationId: string;
}

/** Audits a change to a location or one of its resources, and emits it to the location's staff. */
export async function recordLocationChange(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  change: LocationChange,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, { ...change, facilityId: actor.facilityId });
  unitOfWork.emitAfterCommit({
    entityType: "location",
    entityId: change.locationId,
    rooms: getLocationStaffRooms(actor.facilityId, change.locationId),
  });
}
