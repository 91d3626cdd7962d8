import type { AuditAction, AuditDetails } from "../../db/schema/auditEvents.js";
import type { VisitRow } from "../../db/schema/visits.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getLocationStaffRooms,
  getMembershipRoom,
  getVendorAdminRoom,
} from "../../gateways/realtime/rooms.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";
import { type NamedVisitRow, updateVisitRow } from "./queries.js";

interface VisitEvent {
  action: AuditAction;
  details?: AuditDetails;
}

interface VisitChange extends VisitEvent {
  changes: Partial<VisitRow>;
}

/** Updates, audits and emits a locked visit. `actor` is null for a change that no user made. */
export async function changeVisit(
  unitOfWork: UnitOfWork,
  actor: UserActor | null,
  visit: NamedVisitRow,
  { changes, ...event }: VisitChange,
): Promise<NamedVisitRow> {
  const updatedRow = await updateVisitRow(unitOfWork.transaction, visit.id, changes);
  await recordVisitEvent(unitOfWork, actor, visit, event);
  return { ...visit, ...updatedRow };
}

export async function recordVisitEvent(
  unitOfWork: UnitOfWork,
  actor: UserActor | null,
  visit: NamedVisitRow,
  event: VisitEvent,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...event,
    facilityId: visit.facilityId,
    locationId: visit.locationId,
    subjectId: visit.id,
    subjectName: visit.employeeName,
  });
  emitVisitChange(unitOfWork, visit);
}

export function emitVisitChange(unitOfWork: UnitOfWork, visit: VisitRow): void {
  unitOfWork.emitAfterCommit({
    entityType: "visit",
    entityId: visit.id,
    rooms: getVisitRooms(visit),
  });
}

/** Everyone who may know that this employee comes to this location. */
export function getVisitRooms({
  facilityId,
  locationId,
  vendorId,
  employeeId,
}: Pick<VisitRow, "facilityId" | "locationId" | "vendorId" | "employeeId">): string[] {
  return [
    ...getLocationStaffRooms(facilityId, locationId),
    getVendorAdminRoom(vendorId),
    getMembershipRoom(employeeId),
  ];
}
