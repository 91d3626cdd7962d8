import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateQrToken } from "../../utils/secrets.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { getLocation } from "./getLocation.js";
import { getLocationRow, updateLocationRow } from "./queries.js";
import { recordLocationChange } from "./recordLocationChange.js";
import type { Location } from "./schemas.js";

export async function regenerateQrToken(
  context: RequestContext<AdminActor>,
  locationId: string,
): Promise<Location> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  await runInTransaction(context, async (unitOfWork) => {
    const location = await getLocationRow(unitOfWork.transaction, actor, locationId);
    await updateLocationRow(unitOfWork.transaction, locationId, { qrToken: generateQrToken() });
    await recordLocationChange(unitOfWork, actor, {
      action: "location.regenerate_qr_token",
      locationId,
      subjectId: locationId,
      subjectName: location.name,
    });
  });
  return getLocation(context, locationId);
}
