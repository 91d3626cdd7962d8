import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type DocumentType,
  type FacilityRequirements,
  useShareDocumentMutation,
} from "../../api/generated";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { Button } from "../Button";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

interface ShareDocumentButtonProps {
  documentId: string;
  type: DocumentType;
  facility: FacilityRequirements;
  onShared?: () => void;
}

/** Asks first, because sharing cannot be undone. */
export function ShareDocumentButton({
  documentId,
  type,
  facility,
  onShared,
}: ShareDocumentButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [shareDocument] = useShareDocumentMutation();
  const { facilityId, facilityName } = facility;

  async function handleConfirm(): Promise<void> {
    await shareDocument({ id: documentId, body: { facilityId } }).unwrap();
    showSuccessToast(t("documents.share.done", { facilityName }));
    onShared?.();
  }

  return (
    <>
      <Button label={t("common.share")} isCompact onPress={sheet.open} />
      <ConfirmSheet
        control={sheet}
        title={t("documents.share.title", { facilityName })}
        message={t("documents.share.message", { typeName: t(`documentTypes.${type}`) })}
        confirmLabel={t("documents.share.confirm")}
        confirmVariant="primary"
        onConfirm={handleConfirm}
      />
    </>
  );
}
