import type { DocumentRow } from "../../db/schema/documents.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getFacilityAdminRoom,
  getMembershipRoom,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";

interface DocumentChange extends Pick<AuditEventInput, "action" | "facilityId" | "details"> {
  document: Pick<DocumentRow, "id" | "type" | "vendorId" | "ownerType" | "ownerId">;
  ownerName: string;
}

/** Audits a change to a document, and emits it to its vendor side and the admins of `facilityId`. */
export async function recordDocumentChange(
  unitOfWork: UnitOfWork,
  actor: UserActor | null,
  { action, facilityId, details, document, ownerName }: DocumentChange,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    action,
    facilityId,
    subjectId: document.id,
    subjectName: ownerName,
    details: { ...details, documentType: document.type },
  });

  // A company document affects the readiness of every employee.
  const employeeRoom =
    document.ownerType === "vendor"
      ? getVendorEmployeeRoom(document.vendorId)
      : getMembershipRoom(document.ownerId);
  const facilityRooms = facilityId ? [getFacilityAdminRoom(facilityId)] : [];
  unitOfWork.emitAfterCommit({
    entityType: "document",
    entityId: document.id,
    rooms: [getVendorAdminRoom(document.vendorId), employeeRoom, ...facilityRooms],
  });
}
