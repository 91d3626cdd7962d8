import type { DocumentSummary, Role } from "../../api/generated";
import { i18n } from "../../i18n/i18n";

/** "General liability", or "Sam Ortiz: Photo ID" for another person's document. */
export function formatDocumentName(
  { type, ownerType, ownerName }: DocumentSummary,
  viewerRole: Role,
): string {
  const typeName = i18n.t(`documentTypes.${type}`);
  if (ownerType === "vendor" || viewerRole === "employee") return typeName;
  return i18n.t("approvals.expiry.personalDocument", { typeName, ownerName });
}
