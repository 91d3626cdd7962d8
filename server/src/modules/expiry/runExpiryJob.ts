import { runInTransaction } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { listLockChanges } from "../lockout/listLockChanges.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { markExpiredDocuments } from "./markExpiredDocuments.js";
import { sendExpiryWarnings } from "./sendExpiryWarnings.js";

/**
 * Each step finds what is due without row locks, then commits one record at a time and skips
 * those that another process has handled. Runs can therefore repeat or overlap, and no scan waits.
 */
export async function runExpiryJob(dependencies: Dependencies): Promise<void> {
  await markExpiredDocuments(dependencies);
  await recomputeAllLocks(dependencies);
  await sendExpiryWarnings(dependencies);
}

async function recomputeAllLocks(dependencies: Dependencies): Promise<void> {
  const { clock, database } = dependencies;

  for (const { facilityId, vendorId } of await listLockChanges(
    database,
    {},
    clock.getCurrentTime(),
  )) {
    await runInTransaction(dependencies, (unitOfWork) =>
      recomputeVendorLocks(unitOfWork, { facilityId, vendorId }),
    );
  }
}
