import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee } from "../../api/generated";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { PickedFile } from "../../services/filePicker";
import { useQueuedPortraits } from "../../hooks/useQueuedUploads";
import { useSubmitUpload } from "./useSubmitUpload";

interface SavePortraitButtonProps {
  employee: Employee;
  photo: PickedFile;
}

/** Warns first when the change would end an approval. */
export function SavePortraitButton({ employee, photo }: SavePortraitButtonProps): ReactElement {
  const { t } = useTranslation();
  const warningSheet = useDisclosure();
  const submitUpload = useSubmitUpload(useQueuedPortraits(employee.id));
  const hasApproval = employee.facilities?.some(({ status }) => status === "approved");

  function savePortrait(): Promise<void> {
    return submitUpload(
      { kind: "portrait", ownerId: employee.id, ownerName: employee.fullName },
      photo,
    );
  }

  return (
    <>
      <Button
        label={t("documents.portrait.use")}
        icon={TickCircle}
        onPress={hasApproval ? warningSheet.open : savePortrait}
      />
      <ConfirmSheet
        control={warningSheet}
        title={t("documents.portrait.replaceTitle")}
        message={t("documents.portrait.reapproval")}
        confirmLabel={t("documents.portrait.replace")}
        confirmVariant="primary"
        onConfirm={savePortrait}
      />
    </>
  );
}
