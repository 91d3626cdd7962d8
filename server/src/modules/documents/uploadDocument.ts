import { randomUUID } from "node:crypto";
import type { DocumentRow } from "../../db/schema/documents.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { InvalidFieldError, NotFoundError } from "../../errors.js";
import type { VendorActor } from "../auth/actor.js";
import { lockEmployee } from "../employees/queries.js";
import { commitPendingFile, writePendingFile } from "../files/pendingFiles.js";
import { prepareDocumentFile } from "../files/prepareDocumentFile.js";
import { getDocument } from "./getDocument.js";
import { notifyReviewers } from "./notifyReviewers.js";
import { type DocumentOwner, getDocumentOwner } from "./ownerQueries.js";
import { hasDocument, insertDocument } from "./queries.js";
import { recordDocumentChange } from "./recordDocumentChange.js";
import { insertReview } from "./reviewQueries.js";
import type { Document, NewDocument } from "./schemas.js";

interface Upload {
  document: DocumentRow;
  owner: DocumentOwner;
  facilityIds: string[];
}

export async function uploadDocument(
  context: RequestContext<VendorActor>,
  input: NewDocument,
): Promise<Document> {
  const { actor, database } = context;
  const { id = randomUUID(), file, facilityIds: requestedIds, ...values } = input;
  if (await hasDocument(database, id)) return getDocument(context, id);

  const owner = await getDocumentOwner(database, actor, input);
  const facilityIds = resolveFacilityIds(owner, requestedIds);
  const { content, ...fileValues } = await prepareDocumentFile(file);

  // Not derived from `id`, which the client chooses: two requests never write the same path.
  const filePath = `documents/${randomUUID()}`;
  await writePendingFile(context, filePath, content);

  await runInTransaction(context, async (unitOfWork) => {
    // The lock keeps an upload in progress from outliving the deletion of its owner's account.
    if (owner.ownerType === "employee") {
      await lockEmployee(unitOfWork.transaction, actor, owner.ownerId);
    }
    const document = await insertDocument(unitOfWork.transaction, {
      ...values,
      ...fileValues,
      id,
      filePath,
      vendorId: actor.vendorId,
      createdAt: unitOfWork.currentTime,
    });
    if (!document) return;

    await commitPendingFile(unitOfWork.transaction, filePath);
    await submitUpload(unitOfWork, actor, { document, owner, facilityIds });
  });
  return getDocument(context, id);
}

function resolveFacilityIds(owner: DocumentOwner, requestedIds: string[] | undefined): string[] {
  const ownFacilityIds = owner.facilities.map(({ id }) => id);
  if (!requestedIds) {
    if (ownFacilityIds.length <= 1) return ownFacilityIds;
    throw new InvalidFieldError(
      "facilityIds",
      `is required for an owner with ${ownFacilityIds.length} facilities`,
      "facilities_required",
    );
  }

  const unknownId = requestedIds.find((id) => !ownFacilityIds.includes(id));
  if (unknownId) throw new NotFoundError("Facility", unknownId);
  return [...new Set(requestedIds)];
}

async function submitUpload(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  { document, owner, facilityIds }: Upload,
): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const change = { action: "document.upload", document, ownerName: owner.name } as const;
  if (facilityIds.length === 0) {
    await recordDocumentChange(unitOfWork, actor, { ...change, facilityId: null });
  }

  for (const facilityId of facilityIds) {
    await insertReview(transaction, {
      facilityId,
      documentId: document.id,
      updatedAt: currentTime,
    });
    await recordDocumentChange(unitOfWork, actor, { ...change, facilityId });
    await notifyReviewers(unitOfWork, { document, owner, facilityId });
  }
}
