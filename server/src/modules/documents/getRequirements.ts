import type { DocumentRow, OwnerType } from "../../db/schema/documents.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { FacilityRow } from "../../db/schema/facilities.js";
import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { VendorActor } from "../auth/actor.js";
import { evaluateRequirement } from "./evaluateRequirement.js";
import { getDocumentOwner } from "./ownerQueries.js";
import { selectOwnerDocuments } from "./queries.js";
import { type FacilityReviewRow, selectVisibleReviews } from "./reviewQueries.js";
import type { DocumentRequirement, OwnerReference, OwnerRequirements } from "./schemas.js";

/** The status of each document type that each of the owner's facilities requires. */
export async function getRequirements(
  { actor, clock, database }: RequestContext<VendorActor>,
  { ownerType, ownerId }: OwnerReference,
): Promise<OwnerRequirements> {
  const owner = await getDocumentOwner(database, actor, { ownerType, ownerId });
  const types = owner.facilities.flatMap((facility) => getRequiredTypes(facility, ownerType));
  const documents = await selectOwnerDocuments(database, ownerId, types);
  const documentIds = documents.map(({ id }) => id);
  const reviews = await selectVisibleReviews(database, actor, documentIds);

  const facilities = owner.facilities.map((facility) => {
    const facilityReviews = reviews.filter(({ facilityId }) => facilityId === facility.id);
    const today = getLocalDate(clock.getCurrentTime(), facility.timezone);
    return {
      facilityId: facility.id,
      facilityName: facility.name,
      minimumLiabilityAmount: facility.minimumLiabilityAmount,
      requirements: getRequiredTypes(facility, ownerType).map((type) =>
        buildRequirement(type, documents, facilityReviews, today),
      ),
    };
  });
  return { ownerName: owner.name, facilities };
}

function getRequiredTypes(facility: FacilityRow, ownerType: OwnerType): DocumentType[] {
  return ownerType === "vendor"
    ? facility.requiredVendorDocumentTypes
    : facility.requiredEmployeeDocumentTypes;
}

function buildRequirement(
  type: DocumentType,
  documents: DocumentRow[],
  reviews: FacilityReviewRow[],
  today: string,
): DocumentRequirement {
  const candidates = documents
    .filter((document) => document.type === type)
    .map((document) => {
      const review = reviews.find(({ documentId }) => documentId === document.id);
      return {
        ...document,
        isShared: review !== undefined,
        // An unshared document is evaluated with the status that sharing would give it.
        status: review?.status ?? "submitted",
        reason: review?.reason ?? null,
      };
    });

  const shared = evaluateRequirement(
    candidates.filter(({ isShared }) => isShared),
    today,
  );
  const unshared = evaluateRequirement(
    candidates.filter(({ isShared }) => !isShared),
    today,
  );
  const shareableDocument = unshared.status === "submitted" ? unshared.document : null;
  return { type, ...shared, shareableDocumentId: shareableDocument?.id ?? null };
}
