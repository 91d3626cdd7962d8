import { object } from "yup";
import type { Facility, UpdateFacilityApiArg } from "../../api/generated";
import { formatAmount, optionalAmountSchema, parseAmount } from "../../utils/amounts";
import { createIntegerSchema, parseDecimal } from "../../utils/validation";

interface DocumentRulesValues extends Pick<
  Facility,
  "requiredVendorDocumentTypes" | "requiredEmployeeDocumentTypes" | "lockoutOnExpiry"
> {
  minimumLiabilityAmount: string;
  warnDays: string;
}

export const documentRulesSchema = object({
  minimumLiabilityAmount: optionalAmountSchema,
  warnDays: createIntegerSchema(1, 365),
});

export function buildInitialValues(facility: Facility | undefined): DocumentRulesValues {
  const minimumAmount = facility?.minimumLiabilityAmount;
  return {
    requiredVendorDocumentTypes: facility?.requiredVendorDocumentTypes ?? [],
    requiredEmployeeDocumentTypes: facility?.requiredEmployeeDocumentTypes ?? [],
    minimumLiabilityAmount: minimumAmount ? formatAmount(minimumAmount) : "",
    warnDays: String(facility?.warnDays ?? ""),
    lockoutOnExpiry: facility?.lockoutOnExpiry ?? false,
  };
}

export function buildFacilityChanges(values: DocumentRulesValues): UpdateFacilityApiArg["body"] {
  return {
    ...values,
    minimumLiabilityAmount: parseAmount(values.minimumLiabilityAmount),
    warnDays: parseDecimal(values.warnDays),
  };
}
