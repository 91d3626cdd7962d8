import type { UnitOfWork } from "../../db/unitOfWork.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectStaffRecipients } from "../notifications/recipients.js";
import type { DocumentShare } from "./shareDocuments.js";

/** Notifies the admins of `facilityId` that a document awaits their review. */
export async function notifyReviewers(
  unitOfWork: UnitOfWork,
  { document, owner, facilityId }: DocumentShare,
): Promise<void> {
  const admins = await selectStaffRecipients(unitOfWork.transaction, { facilityId, role: "admin" });
  await notifyRecipients(unitOfWork, admins, {
    kind: "document_submitted",
    params: { ownerName: owner.name, documentType: document.type },
    subjectType: "document",
    subjectId: document.id,
  });
}
