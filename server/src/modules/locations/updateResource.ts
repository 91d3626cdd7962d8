import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { getResourceRow, updateResourceRow } from "./queries.js";
import { recordLocationChange } from "./recordLocationChange.js";
import type { Resource, ResourceChanges } from "./schemas.js";

export async function updateResource(
  context: RequestContext<AdminActor>,
  resourceId: string,
  changes: ResourceChanges,
): Promise<Resource> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  return runInTransaction(context, async (unitOfWork) => {
    const currentResource = await getResourceRow(unitOfWork.transaction, actor, resourceId);
    const changedFields = listChangedFields(currentResource, changes);
    if (changedFields.length === 0) return currentResource;

    const resource = await updateResourceRow(unitOfWork.transaction, resourceId, changes);
    await recordLocationChange(unitOfWork, actor, {
      action: "resource.update",
      locationId: resource.locationId,
      subjectId: resourceId,
      subjectName: resource.label,
      details: { changedFields },
    });
    return resource;
  });
}
