import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { Button } from "../Button";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

const KEY_PREFIXES = { inviteCode: "settings.inviteCode", qrCode: "locations.qrCode" } as const;

interface RegenerateCodeButtonProps {
  codeType: keyof typeof KEY_PREFIXES;
  onRegenerate: () => Promise<unknown>;
}

export function RegenerateCodeButton({
  codeType,
  onRegenerate,
}: RegenerateCodeButtonProps): ReactElement {
  const { t } = useTranslation("translation", { keyPrefix: KEY_PREFIXES[codeType] });
  const sheet = useDisclosure();

  async function handleConfirm(): Promise<void> {
    await onRegenerate();
    showSuccessToast(t("regenerated"));
  }

  return (
    <>
      <Button label={t("regenerate")} variant="text" isCompact onPress={sheet.open} />
      <ConfirmSheet
        control={sheet}
        title={t("regenerateTitle")}
        message={t("regenerateMessage")}
        confirmLabel={t("regenerateConfirm")}
        onConfirm={handleConfirm}
      />
    </>
  );
}
