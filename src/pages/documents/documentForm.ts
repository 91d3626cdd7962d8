import { array, mixed, object, type Schema, string } from "yup";
import type { DocumentType, FacilityRequirements, OwnerType } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import type { DocumentFields } from "../../redux/queue/QueuedRequest";
import type { PickedFile } from "../../services/filePicker";
import { formatAmount, optionalAmountSchema, parseAmount } from "../../utils/amounts";
import { isLiabilityType, OWNER_DOCUMENT_TYPES } from "../../utils/documentTypes";
import { getRequiredMessage } from "../../utils/validation";

export type DocumentUploadParams = {
  ownerType: OwnerType;
  ownerId: string;
  type?: DocumentType;
  facilityId?: string;
  /** A queued upload that the server refused. The form starts with its values and replaces it. */
  refusedUploadId?: string;
};

export interface DocumentFormValues {
  file: PickedFile | null;
  type: DocumentType;
  issuedOn: string;
  expiresOn: string;
  eachOccurrenceAmount: string;
  /** Null until the user makes a choice; see getSelectedFacilityIds. */
  facilityIds: string[] | null;
}

export function buildInitialValues(
  { ownerType, type, facilityId }: DocumentUploadParams,
  fields: Partial<DocumentFields> = {},
): DocumentFormValues {
  return {
    file: null,
    type: fields.type ?? type ?? OWNER_DOCUMENT_TYPES[ownerType][0],
    issuedOn: fields.issuedOn ?? "",
    expiresOn: fields.expiresOn ?? "",
    eachOccurrenceAmount: fields.eachOccurrenceAmount
      ? formatAmount(fields.eachOccurrenceAmount)
      : "",
    facilityIds: fields.facilityIds ?? (facilityId ? [facilityId] : null),
  };
}

/** By default, the owner's only facility or else those that require the type. */
export function getSelectedFacilityIds(
  { type, facilityIds }: DocumentFormValues,
  facilities: FacilityRequirements[],
): string[] {
  function isSelected({ facilityId, requirements }: FacilityRequirements): boolean {
    if (facilities.length === 1) return true;
    if (facilityIds) return facilityIds.includes(facilityId);
    return requirements.some((requirement) => requirement.type === type);
  }
  return facilities.filter(isSelected).map(({ facilityId }) => facilityId);
}

export function createDocumentSchema(facilities: FacilityRequirements[]): Schema {
  return object({
    file: mixed().required(() => i18n.t("documents.upload.fileRequired")),
    expiresOn: string()
      .when("type", {
        is: "general_liability",
        then: (schema) => schema.required(getRequiredMessage),
      })
      .test(
        "dateOrder",
        () => i18n.t("documents.upload.dateOrder"),
        (expiresOn, { parent }) => !expiresOn || !parent.issuedOn || expiresOn > parent.issuedOn,
      ),
    eachOccurrenceAmount: string().when("type", {
      is: isLiabilityType,
      then: () => optionalAmountSchema,
    }),
    facilityIds: array()
      .nullable()
      .test(
        "selection",
        () => i18n.t("documents.upload.facilitiesRequired"),
        (_value, { parent }) =>
          facilities.length === 0 || getSelectedFacilityIds(parent, facilities).length > 0,
      ),
  });
}

export function buildDocumentFields(
  ownerType: OwnerType,
  values: DocumentFormValues,
  facilities: FacilityRequirements[],
): DocumentFields {
  const amount = isLiabilityType(values.type) ? parseAmount(values.eachOccurrenceAmount) : null;
  return {
    ownerType,
    type: values.type,
    issuedOn: values.issuedOn || undefined,
    expiresOn: values.expiresOn || undefined,
    eachOccurrenceAmount: amount ?? undefined,
    facilityIds:
      facilities.length > 0
        ? getSelectedFacilityIds(values, facilities)
        : (values.facilityIds ?? undefined),
  };
}
