import type { UnitOfWork } from "../../db/unitOfWork.js";
import { lockVendorLink } from "../approvals/vendorLinks.js";
import { applyLockChange } from "./applyLockChange.js";
import { listLockChanges } from "./listLockChanges.js";
import { type LockScope, lockVendorLinks } from "./queries.js";

/**
 * Makes each `approved` or `locked` link in `scope` locked exactly while a required document type
 * has lapsed.
 */
export async function recomputeVendorLocks(
  unitOfWork: UnitOfWork,
  scope: LockScope,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  // Of two concurrent recomputations, the second then sees the change that the first committed.
  await lockVendorLinks(transaction, scope);

  for (const change of await listLockChanges(transaction, scope, currentTime)) {
    const link = await lockVendorLink(transaction, change);
    await applyLockChange(unitOfWork, link, change.lapsedDocumentId);
  }
}
