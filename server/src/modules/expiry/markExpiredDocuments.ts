import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import { recordDocumentChange } from "../documents/recordDocumentChange.js";
import {
  markReviewExpired,
  type OverdueDocument,
  selectAllFacilities,
  selectOverdueDocuments,
} from "./queries.js";

/** Marks each review `expired` once its document's `expiresOn` has passed in the facility's time. */
export async function markExpiredDocuments(dependencies: Dependencies): Promise<void> {
  const { clock, database } = dependencies;

  for (const { id: facilityId, timezone } of await selectAllFacilities(database)) {
    const today = getLocalDate(clock.getCurrentTime(), timezone);
    for (const document of await selectOverdueDocuments(database, facilityId, today)) {
      await runInTransaction(dependencies, (unitOfWork) =>
        expireReview(unitOfWork, facilityId, document),
      );
    }
  }
}

async function expireReview(
  unitOfWork: UnitOfWork,
  facilityId: string,
  document: OverdueDocument,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const review = { facilityId, documentId: document.id, updatedAt: currentTime };
  if (!(await markReviewExpired(transaction, review))) return;

  // A facility learns nothing further about an employee who has been withdrawn from it.
  const isVisibleToFacility = document.ownerType === "vendor" || document.isEmployeeSubmitted;
  await recordDocumentChange(unitOfWork, null, {
    action: "document.expire",
    facilityId: isVisibleToFacility ? facilityId : null,
    document,
    ownerName: document.ownerName,
  });
}
