import { getSingleRow } from "../../db/getSingleRow.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { insertAccessWindows, selectAccessWindowsById } from "./queries.js";
import { recordAccessWindowChange } from "./recordAccessWindowChange.js";
import type { AccessWindow, AccessWindowBatch, NewAccessWindow } from "./schemas.js";
import { validateAccessWindow } from "./validateAccessWindow.js";

/** Saves the same window to each of `locationIds`, or to none of them. */
export function createAccessWindows(
  context: RequestContext<AdminActor>,
  batch: AccessWindowBatch,
): Promise<AccessWindow[]> {
  const { actor } = context;
  const { locationIds, ...sharedValues } = batch;
  const rows = [...new Set(locationIds)].map((locationId) => ({
    ...sharedValues,
    facilityId: actor.facilityId,
    locationId,
  }));

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    await validateAccessWindow(transaction, actor, batch);
    const ids = await insertAccessWindows(transaction, rows);

    const createdWindows = await selectAccessWindowsById(transaction, actor, ids);
    for (const accessWindow of createdWindows) {
      await recordAccessWindowChange(unitOfWork, actor, {
        action: "access_window.create",
        accessWindow,
      });
    }
    return createdWindows;
  });
}

export async function createAccessWindow(
  context: RequestContext<AdminActor>,
  { locationId, ...values }: NewAccessWindow,
): Promise<AccessWindow> {
  return getSingleRow(await createAccessWindows(context, { ...values, locationIds: [locationId] }));
}
