import { useNavigation } from "@react-navigation/native";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { Form } from "../../hooks/useForm";
import { showSuccessToast } from "../../services/toast";

interface DeleteButtonProps<Values> {
  catalogKey: "accessWindows" | "bookings";
  form: Form<Values>;
  onDelete: () => Promise<unknown>;
}

/** Deletes an editor's record after a confirmation, and closes the editor. */
export function DeleteButton<Values>({
  catalogKey,
  form,
  onDelete,
}: DeleteButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();

  async function handleConfirm(): Promise<void> {
    // A submitting form closes without asking whether to discard its unsaved changes.
    form.setSubmitting(true);
    try {
      await onDelete();
      showSuccessToast(t(`schedule.${catalogKey}.deleted`));
      navigation.goBack();
    } finally {
      form.setSubmitting(false);
    }
  }

  return (
    <>
      <IconButton icon={Trash} label={t("common.delete")} onPress={sheet.open} />
      <ConfirmSheet
        control={sheet}
        title={t(`schedule.${catalogKey}.deleteTitle`)}
        message={t(`schedule.${catalogKey}.deleteMessage`)}
        confirmLabel={t("common.delete")}
        onConfirm={handleConfirm}
      />
    </>
  );
}
