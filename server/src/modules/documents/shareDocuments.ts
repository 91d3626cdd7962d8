import type { DocumentRow } from "../../db/schema/documents.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { VendorActor } from "../auth/actor.js";
import { type DocumentOwner, getDocumentOwner } from "./ownerQueries.js";
import { selectOwnerDocuments, selectUnsharedDocuments } from "./queries.js";
import { recordDocumentChange } from "./recordDocumentChange.js";
import { insertReview } from "./reviewQueries.js";

export interface DocumentShare {
  document: DocumentRow;
  owner: DocumentOwner;
  facilityId: string;
}

/** For a vendor that joins `facilityId`: shares the company documents that no facility has yet. */
export async function shareUnsharedCompanyDocuments(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  { vendorId, facilityId }: { vendorId: string; facilityId: string },
): Promise<void> {
  const { transaction } = unitOfWork;
  const owner = await getDocumentOwner(transaction, actor, {
    ownerType: "vendor",
    ownerId: vendorId,
  });
  for (const document of await selectUnsharedDocuments(transaction, vendorId)) {
    await createSharedReview(unitOfWork, actor, { document, owner, facilityId });
  }
}

/** Shares the documents of the types that `facilityId` requires. The employee must be submitted. */
export async function shareRequiredEmployeeDocuments(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  { employeeId, facilityId }: { employeeId: string; facilityId: string },
): Promise<void> {
  const { transaction } = unitOfWork;
  const owner = await getDocumentOwner(transaction, actor, {
    ownerType: "employee",
    ownerId: employeeId,
  });
  const facility = owner.facilities.find(({ id }) => id === facilityId);
  if (!facility) throw new Error(`Employee ${employeeId} is not submitted to ${facilityId}`);

  const requiredTypes = facility.requiredEmployeeDocumentTypes;
  for (const document of await selectOwnerDocuments(transaction, employeeId, requiredTypes)) {
    await createSharedReview(unitOfWork, actor, { document, owner, facilityId });
  }
}

/** Returns false, and changes nothing, when the facility already has the document. */
export async function createSharedReview(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  { document, owner, facilityId }: DocumentShare,
): Promise<boolean> {
  const isCreated = await insertReview(unitOfWork.transaction, {
    facilityId,
    documentId: document.id,
    updatedAt: unitOfWork.currentTime,
  });
  if (isCreated) {
    await recordDocumentChange(unitOfWork, actor, {
      action: "document.share",
      facilityId,
      document,
      ownerName: owner.name,
    });
  }
  return isCreated;
}
