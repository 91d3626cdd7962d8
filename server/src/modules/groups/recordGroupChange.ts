import type { GroupRow } from "../../db/schema/employees.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getFacilityStaffRoom,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { selectLinkedFacilityIds } from "../vendors/profileQueries.js";

/** Audits a change to a group, and emits it to the vendor and the facilities that it has joined. */
export async function recordGroupChange(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  group: GroupRow,
  change: Pick<AuditEventInput, "action" | "details">,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...change,
    facilityId: null,
    subjectId: group.id,
    subjectName: group.name,
  });

  const facilityIds = await selectLinkedFacilityIds(unitOfWork.transaction, group.vendorId);
  unitOfWork.emitAfterCommit({
    entityType: "group",
    entityId: group.id,
    rooms: [
      getVendorAdminRoom(group.vendorId),
      getVendorEmployeeRoom(group.vendorId),
      ...facilityIds.map(getFacilityStaffRoom),
    ],
  });
}
