import LogoutCurve from "iconsax-react-nativejs/dist/esm/LogoutCurve";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Account } from "../../api/generated";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useAppDispatch } from "../../redux/hooks";
import { signOut } from "../../redux/sessionThunks";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Sheet } from "../sheets/Sheet";
import { AccountDeletionForm } from "./AccountDeletionForm";

/** Sign out and Delete account. */
export function AccountActions({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOutSheet = useDisclosure();
  const deletionSheet = useDisclosure();

  return (
    <>
      <RowGroup>
        <Row
          title={t("common.signOut")}
          leading={<IconTile icon={LogoutCurve} tone="neutral" />}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
        <Row
          title={t("account.deletion.action")}
          titleColor="danger"
          leading={<IconTile icon={Trash} tone="danger" />}
          hasChevron={false}
          onPress={deletionSheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        control={signOutSheet}
        title={t("account.signOut.title")}
        message={t("account.signOut.message", { email: account.email })}
        confirmLabel={t("common.signOut")}
        confirmVariant="primary"
        onConfirm={() => dispatch(signOut())}
      />
      <Sheet
        control={deletionSheet}
        title={t("account.deletion.title")}
        subtitle={t("account.deletion.message")}
      >
        <AccountDeletionForm account={account} onCancel={deletionSheet.close} />
      </Sheet>
    </>
  );
}
