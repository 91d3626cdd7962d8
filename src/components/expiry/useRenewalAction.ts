import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { DocumentSummary } from "../../api/generated";
import { useMembership } from "../../hooks/useMembership";
import type { ButtonAction } from "../Button";

interface RenewalSubject {
  document: DocumentSummary | null;
  hasSubmittedRenewal: boolean;
}

/** Undefined when a renewal already awaits review, or when the user may not upload one. */
export function useRenewalAction({
  document,
  hasSubmittedRenewal,
}: RenewalSubject): ButtonAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  if (!document || hasSubmittedRenewal) return undefined;

  const { ownerType, ownerId, type } = document;
  const canUpload = role === "vendor_admin" || (role === "employee" && ownerType === "employee");
  if (!canUpload) return undefined;
  return {
    label: t("approvals.expiry.uploadRenewal"),
    onPress: () => navigation.navigate("DocumentUpload", { ownerType, ownerId, type }),
  };
}
