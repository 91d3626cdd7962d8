import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonVariant } from "../Button";
import { Sheet, type SheetControl } from "./Sheet";

interface ConfirmSheetProps {
  control: SheetControl;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** The sheet closes when it resolves, and stays open under an error toast when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  control,
  title,
  message,
  confirmLabel,
  confirmVariant = "danger",
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  async function handleConfirm(): Promise<void> {
    await onConfirm();
    control.close();
  }

  return (
    <Sheet control={control} title={title} subtitle={message}>
      <Button label={confirmLabel} variant={confirmVariant} onPress={handleConfirm} />
      <Button label={t("common.cancel")} variant="secondary" onPress={control.close} />
    </Sheet>
  );
}
