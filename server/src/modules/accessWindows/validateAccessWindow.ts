import type { QueryExecutor } from "../../db/client.js";
import { InvalidFieldError } from "../../errors.js";
import type { AdminActor } from "../auth/actor.js";
import { getGroupRow } from "../groups/queries.js";
import { assertLocationsVisible } from "../locations/assertLocationsVisible.js";
import { assertVendorVisible } from "../vendors/vendorScope.js";
import type { AccessWindowBatch } from "./schemas.js";

export async function validateAccessWindow(
  executor: QueryExecutor,
  actor: AdminActor,
  { locationIds, vendorId, groupId, fromDate, toDate }: AccessWindowBatch,
): Promise<void> {
  if (toDate && toDate < fromDate) {
    throw new InvalidFieldError("toDate", `must not be earlier than fromDate ${fromDate}`);
  }
  await assertLocationsVisible(executor, actor, locationIds);
  await assertVendorVisible(executor, actor, vendorId);
  if (!groupId) return;

  const group = await getGroupRow(executor, actor, groupId);
  if (group.vendorId !== vendorId) {
    throw new InvalidFieldError("groupId", `must be a group of vendor ${vendorId}`);
  }
}
