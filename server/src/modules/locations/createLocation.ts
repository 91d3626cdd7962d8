import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateQrToken } from "../../utils/secrets.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { insertLocation } from "./queries.js";
import { recordLocationChange } from "./recordLocationChange.js";
import type { Location, NewLocation } from "./schemas.js";
import { serializeLocation } from "./serializeLocation.js";

export async function createLocation(
  context: RequestContext<AdminActor>,
  input: NewLocation,
): Promise<Location> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  return runInTransaction(context, async (unitOfWork) => {
    const location = await insertLocation(unitOfWork.transaction, {
      ...input,
      facilityId: actor.facilityId,
      qrToken: generateQrToken(),
    });
    await recordLocationChange(unitOfWork, actor, {
      action: "location.create",
      locationId: location.id,
      subjectId: location.id,
      subjectName: location.name,
    });
    return serializeLocation(actor, location, []);
  });
}
