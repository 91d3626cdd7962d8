import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { Button } from "../Button";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

export function RegenerateInviteCodeButton({
  onRegenerate,
}: {
  onRegenerate: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  async function handleConfirm(): Promise<void> {
    await onRegenerate();
    showSuccessToast(t("settings.inviteCode.replaced"));
  }

  return (
    <>
      <Button
        label={t("settings.inviteCode.replace")}
        variant="text"
        isCompact
        onPress={sheet.open}
      />
      <ConfirmSheet
        control={sheet}
        title={t("settings.inviteCode.replaceTitle")}
        message={t("settings.inviteCode.replaceMessage")}
        confirmLabel={t("settings.inviteCode.replaceConfirm")}
        onConfirm={handleConfirm}
      />
    </>
  );
}
