import type { DocumentType, OwnerType } from "../api/generated";

const LIABILITY_TYPES: DocumentType[] = ["general_liability", "auto_liability"];

/** The types that each kind of owner usually holds, the most common first. */
export const OWNER_DOCUMENT_TYPES = {
  vendor: ["general_liability", "workers_compensation", "auto_liability", "other"],
  employee: ["photo_id", "criminal_record", "other"],
} as const satisfies Record<OwnerType, DocumentType[]>;

/** A liability policy has an each-occurrence amount. */
export function isLiabilityType(type: DocumentType): boolean {
  return LIABILITY_TYPES.includes(type);
}

/** For insurance, `issuedOn` is the day on which coverage starts. */
export function isInsuranceType(type: DocumentType): boolean {
  return isLiabilityType(type) || type === "workers_compensation";
}
