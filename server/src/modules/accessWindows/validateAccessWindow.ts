import type { QueryExecutor } from "../../db/client.js";
import { InvalidFieldError } from "../../errors.js";
import type { AdminActor } from "../auth/actor.js";
import {
  assertLocationsAreVisible,
  assertVendorIsVisible,
  assertVendorOwnsGroup,
} from "./referenceQueries.js";
import type { AccessWindowBatch } from "./schemas.js";

export async function validateAccessWindow(
  executor: QueryExecutor,
  actor: AdminActor,
  { locationIds, vendorId, groupId, fromDate, toDate }: AccessWindowBatch,
): Promise<void> {
  if (toDate && toDate < fromDate) {
    throw new InvalidFieldError("toDate", `must not be earlier than fromDate ${fromDate}`);
  }
  await assertLocationsAreVisible(executor, actor, locationIds);
  await assertVendorIsVisible(executor, actor, vendorId);
  if (groupId) await assertVendorOwnsGroup(executor, vendorId, groupId);
}
