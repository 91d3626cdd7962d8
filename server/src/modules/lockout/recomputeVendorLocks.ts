import type { UnitOfWork } from "../../db/unitOfWork.js";
import { lockVendorLink } from "../approvals/vendorLinks.js";
import { applyLockChange } from "./applyLockChange.js";
import { listLockChanges } from "./listLockChanges.js";
import type { LockScope } from "./queries.js";

/**
 * Makes each `approved` or `locked` link in `scope` locked exactly while a required document type
 * has lapsed. It takes a row lock only on links that change, so concurrent scans do not wait.
 */
export async function recomputeVendorLocks(
  unitOfWork: UnitOfWork,
  scope: LockScope,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;

  for (const { facilityId, vendorId } of await listLockChanges(transaction, scope, currentTime)) {
    const link = await lockVendorLink(transaction, { facilityId, vendorId });
    // Another transaction may have changed the link or its documents before the row lock was granted.
    const [change] = await listLockChanges(transaction, { facilityId, vendorId }, currentTime);
    if (change) await applyLockChange(unitOfWork, link, change.lapsedDocumentId);
  }
}
