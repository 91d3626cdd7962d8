import type { VendorRow } from "../../db/schema/vendors.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";

/** Audits a change to the vendor's own profile and emits it to its admins. */
export async function recordProfileChange(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  vendor: VendorRow,
  change: Pick<AuditEventInput, "action" | "details">,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...change,
    facilityId: null,
    subjectId: vendor.id,
    subjectName: vendor.name,
  });
  unitOfWork.emitAfterCommit({
    entityType: "vendor",
    entityId: vendor.id,
    rooms: [getVendorAdminRoom(vendor.id)],
  });
}
