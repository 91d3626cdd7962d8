import LogoutCurve from "iconsax-react-nativejs/dist/esm/LogoutCurve";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCheckOutVisitMutation, type Visit } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useOpenDesk } from "../../../hooks/useOpenDesk";
import { showSuccessToast } from "../../../services/toast";

export function hasVisitAction({ state }: Visit): boolean {
  return state === "granted" || state === "requested" || state === "alarm";
}

/** Checks out a granted visit, or opens the desk for an undecided one. */
export function VisitAction({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const openDesk = useOpenDesk();
  if (visit.state === "granted") return <CheckOutButton visit={visit} />;

  return (
    <Button
      label={t("live.visit.openDesk")}
      trailingIcon={SecurityUser}
      onPress={() => openDesk(visit.id)}
    />
  );
}

function CheckOutButton({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [checkOutVisit] = useCheckOutVisitMutation();
  const name = visit.employeeName;

  async function handleConfirm(): Promise<void> {
    await checkOutVisit({ id: visit.id }).unwrap();
    showSuccessToast(t("live.visit.checkedOut", { name }));
  }

  return (
    <>
      <Button label={t("live.visit.checkOut")} trailingIcon={LogoutCurve} onPress={sheet.open} />
      <ConfirmSheet
        control={sheet}
        title={t("live.visit.checkOutTitle", { name })}
        message={t("live.visit.checkOutMessage")}
        confirmLabel={t("live.visit.checkOut")}
        confirmVariant="primary"
        onConfirm={handleConfirm}
      />
    </>
  );
}
