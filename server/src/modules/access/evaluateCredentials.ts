import type { FacilityVendorStatus } from "../../db/schema/approvals.js";
import type { OwnerType } from "../../db/schema/documents.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { AccessFailure, Credential } from "../../db/schema/visits.js";
import {
  evaluateRequirement,
  type RequirementEvaluation,
} from "../documents/evaluateRequirement.js";
import type { CredentialFacts, DocumentFact } from "./AccessFacts.js";

export interface CredentialEvaluation {
  failures: AccessFailure[];
  credentials: Credential[];
}

interface Requirement extends RequirementEvaluation<DocumentFact> {
  ownerType: OwnerType;
  documentType: DocumentType;
}

/** Every check but the access window. `date` is a date of the facility's calendar. */
export function evaluateCredentials(facts: CredentialFacts, date: string): CredentialEvaluation {
  const requirements = [
    ...facts.requiredVendorDocumentTypes.map((type) => getRequirement(facts, "vendor", type, date)),
    ...facts.requiredEmployeeDocumentTypes.map((type) =>
      getRequirement(facts, "employee", type, date),
    ),
  ];

  return {
    failures: [
      ...listVendorFailures(facts.vendorStatus),
      ...listEmployeeFailures(facts),
      ...requirements.flatMap(listDocumentFailures),
    ],
    credentials: requirements
      .filter(({ status }) => status === "valid")
      .map(({ ownerType, documentType, document }) => ({
        ownerType,
        documentType,
        expiresOn: document?.expiresOn ?? null,
      })),
  };
}

function getRequirement(
  facts: CredentialFacts,
  ownerType: OwnerType,
  documentType: DocumentType,
  date: string,
): Requirement {
  const documents = facts.documents.filter(
    (document) => document.ownerType === ownerType && document.type === documentType,
  );
  return { ownerType, documentType, ...evaluateRequirement(documents, date) };
}

function listVendorFailures(vendorStatus: FacilityVendorStatus | null): AccessFailure[] {
  switch (vendorStatus) {
    case "approved":
      return [];
    case "suspended":
      return [{ code: "vendor_suspended" }];
    case "locked":
      return [{ code: "vendor_locked" }];
    case "pending":
      return [{ code: "vendor_not_approved", approvalStatus: "pending" }];
    case "denied":
      return [{ code: "vendor_not_approved", approvalStatus: "rejected" }];
    case null:
      return [{ code: "vendor_not_approved", approvalStatus: "not_submitted" }];
  }
}

function listEmployeeFailures({
  employeeStatus,
  isEmployeeDisabled,
}: CredentialFacts): AccessFailure[] {
  const failures: AccessFailure[] = [];
  if (employeeStatus !== "approved") {
    failures.push({
      code: "employee_not_approved",
      approvalStatus: employeeStatus ?? "not_submitted",
    });
  }
  if (isEmployeeDisabled) failures.push({ code: "employee_disabled" });
  return failures;
}

function listDocumentFailures({ status, document, ...subject }: Requirement): AccessFailure[] {
  switch (status) {
    case "valid":
      return [];
    case "missing":
      return [{ code: "document_missing", ...subject }];
    case "submitted":
      return [{ code: "document_not_approved", ...subject, approvalStatus: "pending" }];
    case "rejected":
      return [{ code: "document_not_approved", ...subject, approvalStatus: "rejected" }];
    case "not_yet_valid":
      return [{ code: "document_not_yet_valid", ...subject, issuedOn: document?.issuedOn }];
    case "expired":
      return [{ code: "document_expired", ...subject, expiresOn: document?.expiresOn }];
  }
}
