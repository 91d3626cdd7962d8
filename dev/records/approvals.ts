import type {
  DocumentReviewContext,
  DocumentSummary,
  EmployeeReviewContext,
  ExpiringDocument,
  ExpiryWarning,
  ReviewItem,
  VendorLock,
} from "../../src/api/generated";

export function buildReviewItem(values: Partial<ReviewItem> = {}): ReviewItem {
  return {
    id: "document-1",
    kind: "document",
    documentType: "general_liability",
    vendorName: "Brightline Cleaning",
    employeeName: null,
    portraitId: null,
    submittedAt: "2027-01-06T15:00:00Z",
    ...values,
  };
}

export function buildDocumentReviewContext(
  values: Partial<DocumentReviewContext> = {},
): DocumentReviewContext {
  return {
    queue: null,
    isOwnRecord: false,
    minimumComparison: null,
    previousCoverage: null,
    liftsLock: false,
    ...values,
  };
}

export function buildEmployeeReviewContext(
  values: Partial<EmployeeReviewContext> = {},
): EmployeeReviewContext {
  return { queue: null, isOwnRecord: false, documentFailures: [], lastRejection: null, ...values };
}

export function buildDocumentSummary(values: Partial<DocumentSummary> = {}): DocumentSummary {
  return {
    id: "document-1",
    type: "general_liability",
    vendorId: "vendor-1",
    ownerType: "vendor",
    ownerId: "vendor-1",
    ownerName: "Brightline Cleaning",
    expiresOn: "2027-01-06",
    ...values,
  };
}

export function buildExpiringDocument(values: Partial<ExpiringDocument> = {}): ExpiringDocument {
  return {
    ...buildDocumentSummary(),
    vendorName: "Brightline Cleaning",
    daysLeft: 30,
    hasSubmittedRenewal: false,
    ...values,
  };
}

export function buildExpiryWarning(values: Partial<ExpiryWarning> = {}): ExpiryWarning {
  return {
    document: buildDocumentSummary(),
    daysLeft: 30,
    lockoutFacilityNames: [],
    hasSubmittedRenewal: false,
    ...values,
  };
}

export function buildVendorLock(values: Partial<VendorLock> = {}): VendorLock {
  return {
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    document: buildDocumentSummary(),
    hasSubmittedRenewal: false,
    ...values,
  };
}
