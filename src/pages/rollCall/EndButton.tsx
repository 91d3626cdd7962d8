import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type RollCallSummary, useEndRollCallMutation } from "../../api/generated";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../hooks/useDisclosure";

export function EndButton({ rollCall }: { rollCall: RollCallSummary }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [endRollCall] = useEndRollCallMutation();
  const unaccountedCount = rollCall.entryCount - rollCall.safeCount;

  return (
    <>
      <Button
        label={t("rollCall.end.button")}
        variant={unaccountedCount > 0 ? "dangerTint" : "primary"}
        onPress={sheet.open}
      />
      <ConfirmSheet
        control={sheet}
        title={t("rollCall.end.title", { count: unaccountedCount })}
        message={t("rollCall.end.message")}
        confirmLabel={t("rollCall.end.button")}
        confirmVariant={unaccountedCount > 0 ? "danger" : "primary"}
        onConfirm={() => endRollCall({ id: rollCall.id }).unwrap()}
      />
    </>
  );
}
