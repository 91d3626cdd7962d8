import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { deleteAccessWindowRow, lockAccessWindow } from "./queries.js";
import { recordAccessWindowChange } from "./recordAccessWindowChange.js";

export function deleteAccessWindow(
  context: RequestContext<AdminActor>,
  accessWindowId: string,
): Promise<void> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const accessWindow = await lockAccessWindow(unitOfWork.transaction, actor, accessWindowId);
    await deleteAccessWindowRow(unitOfWork.transaction, accessWindowId);
    await recordAccessWindowChange(unitOfWork, actor, {
      action: "access_window.delete",
      accessWindow,
    });
  });
}
