import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { DocumentSummary } from "../../api/generated";
import { useMembership } from "../../hooks/useMembership";
import { useQueuedDocuments } from "../../hooks/useQueuedUploads";
import type { ButtonAction } from "../Button";

interface RenewalSubject {
  document: DocumentSummary | null;
  hasSubmittedRenewal: boolean;
}

/** Undefined when a renewal is queued or awaits review, or when the user may not upload one. */
export function useRenewalAction({
  document,
  hasSubmittedRenewal,
}: RenewalSubject): ButtonAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const isQueued = useQueuedDocuments(document?.ownerId).some(
    (fields) => fields.type === document?.type,
  );
  if (!document || hasSubmittedRenewal || isQueued) return undefined;

  const { ownerType, ownerId, type } = document;
  const canUpload = role === "vendor_admin" || (role === "employee" && ownerType === "employee");
  if (!canUpload) return undefined;
  return {
    label: t("approvals.expiry.uploadRenewal"),
    onPress: () => navigation.navigate("DocumentUpload", { ownerType, ownerId, type }),
  };
}
