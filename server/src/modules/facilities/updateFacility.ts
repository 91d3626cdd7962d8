import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { emitMemberAccountChanges } from "../account/emitAccountChange.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { listLinkedVendorRooms } from "./listLinkedVendorRooms.js";
import { getOwnFacilityRow, updateFacilityRow } from "./queries.js";
import { recordFacilityChange } from "./recordFacilityChange.js";
import type { Facility, FacilityChanges } from "./schemas.js";

export async function updateFacility(
  context: RequestContext<AdminActor>,
  facilityId: string,
  changes: FacilityChanges,
): Promise<Facility> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  return runInTransaction(context, async (unitOfWork) => {
    const currentFacility = await getOwnFacilityRow(unitOfWork.transaction, actor, facilityId);
    const changedFields = listChangedFields(currentFacility, changes);
    if (changedFields.length === 0) return currentFacility;

    const facility = await updateFacilityRow(unitOfWork.transaction, facilityId, changes);
    await recordFacilityChange(unitOfWork, actor, facility, {
      action: "facility.update",
      details: { changedFields },
    });
    await recomputeVendorLocks(unitOfWork, { facilityId });
    // Vendors and their employees see the facility's name and required documents.
    unitOfWork.emitAfterCommit({
      entityType: "facility",
      entityId: facilityId,
      rooms: await listLinkedVendorRooms(unitOfWork.transaction, facilityId),
    });
    if (changedFields.includes("name") || changedFields.includes("timezone")) {
      await emitMemberAccountChanges(unitOfWork, facilityId);
    }
    return facility;
  });
}
