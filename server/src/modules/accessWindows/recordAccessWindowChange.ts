import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getLocationStaffRooms,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import type { AccessWindow } from "./schemas.js";

interface AccessWindowChange extends Pick<AuditEventInput, "action" | "details"> {
  accessWindow: AccessWindow;
  /** The window before an update; its audience receives the event too. */
  previousWindow?: AccessWindow;
}

/** Audits a change to an access window, and emits it to the location's staff and the vendor. */
export async function recordAccessWindowChange(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  { accessWindow, previousWindow = accessWindow, ...event }: AccessWindowChange,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...event,
    facilityId: accessWindow.facilityId,
    locationId: accessWindow.locationId,
    subjectId: accessWindow.id,
    subjectName: accessWindow.vendorName,
  });
  unitOfWork.emitAfterCommit({
    entityType: "access_window",
    entityId: accessWindow.id,
    rooms: [accessWindow, previousWindow].flatMap(getAccessWindowRooms),
  });
}

function getAccessWindowRooms({ facilityId, locationId, vendorId }: AccessWindow): string[] {
  return [
    ...getLocationStaffRooms(facilityId, locationId),
    getVendorAdminRoom(vendorId),
    getVendorEmployeeRoom(vendorId),
  ];
}
