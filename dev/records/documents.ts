import type {
  Document,
  DocumentRequirement,
  DocumentReview,
  FacilityRequirements,
  OwnerRequirements,
} from "../../src/api/generated";

export function buildDocumentReview(values: Partial<DocumentReview> = {}): DocumentReview {
  const { status = "submitted" } = values;
  return {
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    status,
    validity: status === "approved" ? "valid" : status,
    reason: null,
    ...values,
  };
}

/** By default, `reviews` has one entry with the given `status` and `reason`. */
export function buildDocument(values: Partial<Document> = {}): Document {
  const { status = "submitted", reason = null } = values;
  return {
    id: "document-1",
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    ownerType: "vendor",
    ownerId: "vendor-1",
    ownerName: "Brightline Cleaning",
    type: "general_liability",
    fileName: "certificate.pdf",
    mimeType: "application/pdf",
    pageCount: 1,
    issuedOn: "2020-01-01",
    expiresOn: "2099-12-31",
    eachOccurrenceAmount: null,
    createdAt: "2020-01-06T15:00:00Z",
    reviews: status ? [buildDocumentReview({ status, reason })] : [],
    status,
    reason,
    ...values,
  };
}

export function buildRequirement(values: Partial<DocumentRequirement> = {}): DocumentRequirement {
  return {
    type: "general_liability",
    status: "missing",
    document: null,
    shareableDocumentId: null,
    ...values,
  };
}

export function buildFacilityRequirements(
  values: Partial<FacilityRequirements> = {},
): FacilityRequirements {
  return {
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    minimumLiabilityAmount: null,
    requirements: [buildRequirement()],
    ...values,
  };
}

export function buildOwnerRequirements(values: Partial<OwnerRequirements> = {}): OwnerRequirements {
  return { ownerName: "Brightline Cleaning", facilities: [buildFacilityRequirements()], ...values };
}
