import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { getLocationRow, insertResource } from "./queries.js";
import { recordLocationChange } from "./recordLocationChange.js";
import type { NewResource, Resource } from "./schemas.js";

export async function createResource(
  context: RequestContext<AdminActor>,
  input: NewResource,
): Promise<Resource> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  return runInTransaction(context, async (unitOfWork) => {
    const location = await getLocationRow(unitOfWork.transaction, actor, input.locationId);
    const resource = await insertResource(unitOfWork.transaction, input);
    await recordLocationChange(unitOfWork, actor, {
      action: "resource.create",
      locationId: location.id,
      subjectId: resource.id,
      subjectName: resource.label,
    });
    return resource;
  });
}
