import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeletePortraitMutation } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useAppDispatch } from "../../redux/hooks";
import { dequeueRequests } from "../../redux/queue/queueThunks";
import { showSuccessToast } from "../../services/toast";
import { useQueuedPortraits } from "../../hooks/useQueuedUploads";

export function DeletePortraitButton({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const queuedPortraits = useQueuedPortraits(employeeId);
  const [deletePortrait] = useDeletePortraitMutation();

  async function handleConfirm(): Promise<void> {
    await dispatch(dequeueRequests(queuedPortraits));
    await deletePortrait({ id: employeeId }).unwrap();
    showSuccessToast(t("documents.portrait.deleted"));
  }

  return (
    <>
      <IconButton icon={Trash} label={t("documents.portrait.delete")} onPress={sheet.open} />
      <ConfirmSheet
        control={sheet}
        title={t("documents.portrait.deleteTitle")}
        message={t("documents.portrait.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={handleConfirm}
      />
    </>
  );
}
