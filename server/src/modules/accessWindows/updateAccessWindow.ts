import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { AdminActor } from "../auth/actor.js";
import { getAccessWindow, lockAccessWindow, updateAccessWindowRow } from "./queries.js";
import { recordAccessWindowChange } from "./recordAccessWindowChange.js";
import type { AccessWindow, AccessWindowChanges } from "./schemas.js";
import { validateAccessWindow } from "./validateAccessWindow.js";

export function updateAccessWindow(
  context: RequestContext<AdminActor>,
  accessWindowId: string,
  changes: AccessWindowChanges,
): Promise<AccessWindow> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const previousWindow = await lockAccessWindow(transaction, actor, accessWindowId);
    const changedFields = listChangedFields(previousWindow, changes);
    if (changedFields.length === 0) return previousWindow;

    const values = { ...previousWindow, ...changes };
    await validateAccessWindow(transaction, actor, { ...values, locationIds: [values.locationId] });
    await updateAccessWindowRow(transaction, accessWindowId, changes);

    const accessWindow = await getAccessWindow(transaction, actor, accessWindowId);
    await recordAccessWindowChange(unitOfWork, actor, {
      action: "access_window.update",
      accessWindow,
      previousWindow,
      details: { changedFields },
    });
    return accessWindow;
  });
}
