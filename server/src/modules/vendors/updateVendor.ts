import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getFacilityStaffRoom, getVendorEmployeeRoom } from "../../gateways/realtime/rooms.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { emitMemberAccountChanges } from "../account/emitAccountChange.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { getOwnVendorRow, selectLinkedFacilityIds, updateVendorRow } from "./profileQueries.js";
import { recordProfileChange } from "./recordProfileChange.js";
import type { VendorChanges, VendorProfile } from "./schemas.js";

export function updateVendor(
  context: RequestContext<VendorAdminActor>,
  vendorId: string,
  changes: VendorChanges,
): Promise<VendorProfile> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const currentVendor = await getOwnVendorRow(transaction, actor, vendorId);
    const changedFields = listChangedFields(currentVendor, changes);
    if (changedFields.length === 0) return currentVendor;

    const vendor = await updateVendorRow(transaction, vendorId, changes);
    await recordProfileChange(unitOfWork, actor, vendor, {
      action: "vendor.update",
      details: { changedFields },
    });

    const facilityIds = await selectLinkedFacilityIds(transaction, vendorId);
    unitOfWork.emitAfterCommit({
      entityType: "vendor",
      entityId: vendorId,
      rooms: [getVendorEmployeeRoom(vendorId), ...facilityIds.map(getFacilityStaffRoom)],
    });
    if (changedFields.includes("name")) await emitMemberAccountChanges(unitOfWork, vendorId);
    return vendor;
  });
}
