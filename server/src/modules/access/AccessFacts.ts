import type { FacilityEmployeeStatus, FacilityVendorStatus } from "../../db/schema/approvals.js";
import type { OwnerType } from "../../db/schema/documents.js";
import type { DocumentType } from "../../db/schema/documentTypes.js";
import type { AccessWindowRow } from "../../db/schema/schedule.js";
import type { ReviewedDocument } from "../documents/evaluateRequirement.js";

export interface DocumentFact extends ReviewedDocument {
  ownerType: OwnerType;
  type: DocumentType;
}

export type WindowFact = Pick<
  AccessWindowRow,
  "locationId" | "days" | "startTime" | "endTime" | "fromDate" | "toDate"
>;

export interface OverrideFact {
  locationId: string;
  start: Date;
  end: Date;
}

/** Everything that decides whether one employee may enter one facility. */
export interface AccessFacts {
  facilityId: string;
  facilityName: string;
  timezone: string;
  lockoutOnExpiry: boolean;
  requiredVendorDocumentTypes: DocumentType[];
  requiredEmployeeDocumentTypes: DocumentType[];
  vendorId: string;
  vendorName: string;
  /** Null when the vendor has not joined the facility. */
  vendorStatus: FacilityVendorStatus | null;
  employeeId: string;
  employeeName: string;
  /** Null when the employee is not submitted to the facility. */
  employeeStatus: FacilityEmployeeStatus | null;
  isEmployeeDisabled: boolean;
  portraitId: string | null;
  groupId: string | null;
  groupName: string | null;
  /** The vendor's and the employee's documents that the facility may see. */
  documents: DocumentFact[];
  /** The vendor's and the group's windows at the facility's active locations. */
  windows: WindowFact[];
  /** The employee's overrides that are neither revoked nor over. */
  overrides: OverrideFact[];
}

export type CredentialFacts = Pick<
  AccessFacts,
  | "requiredVendorDocumentTypes"
  | "requiredEmployeeDocumentTypes"
  | "vendorStatus"
  | "employeeStatus"
  | "isEmployeeDisabled"
  | "documents"
>;
