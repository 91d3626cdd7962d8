import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { listLinkedVendorRooms } from "../facilities/listLinkedVendorRooms.js";
import { getLocation } from "./getLocation.js";
import { getLocationRow, updateLocationRow } from "./queries.js";
import { recordLocationChange } from "./recordLocationChange.js";
import type { Location, LocationChanges } from "./schemas.js";

export async function updateLocation(
  context: RequestContext<AdminActor>,
  locationId: string,
  changes: LocationChanges,
): Promise<Location> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  await runInTransaction(context, async (unitOfWork) => {
    const currentLocation = await getLocationRow(unitOfWork.transaction, actor, locationId);
    const changedFields = listChangedFields(currentLocation, changes);
    if (changedFields.length === 0) return;

    const location = await updateLocationRow(unitOfWork.transaction, locationId, changes);
    await recordLocationChange(unitOfWork, actor, {
      action: "location.update",
      locationId,
      subjectId: locationId,
      subjectName: location.name,
      details: { changedFields },
    });
    // Disabling a location ends its access hours, which changes the vendors' readiness.
    unitOfWork.emitAfterCommit({
      entityType: "location",
      entityId: locationId,
      rooms: await listLinkedVendorRooms(unitOfWork.transaction, actor.facilityId),
    });
  });
  return getLocation(context, locationId);
}
