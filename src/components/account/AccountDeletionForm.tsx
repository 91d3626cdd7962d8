import ArchiveBook from "iconsax-react-nativejs/dist/esm/ArchiveBook";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Account, useDeleteAccountMutation } from "../../api/generated";
import { getErrorMessage } from "../../api/getErrorMessage";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import { selectUserRequests } from "../../redux/queue/queueSelectors";
import { dequeueRequests } from "../../redux/queue/queueThunks";
import { endSession } from "../../redux/sessionThunks";
import { showSuccessToast } from "../../services/toast";
import { Button } from "../Button";
import { FormError } from "../form/FormError";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";

interface AccountDeletionFormProps {
  account: Account;
  onCancel: () => void;
}

export function AccountDeletionForm({ account, onCancel }: AccountDeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedRequests = useAppSelector(selectUserRequests);
  const [deleteAccount, { error }] = useDeleteAccountMutation();
  const isAdmin = account.memberships.some(
    ({ role }) => role === "admin" || role === "vendor_admin",
  );

  async function handleDelete(): Promise<void> {
    const result = await deleteAccount();
    if (result.error) return;
    // Signing out keeps the upload queue, which can hold the user's portrait or ID.
    await Promise.all([dispatch(dequeueRequests(queuedRequests)), dispatch(endSession())]);
    showSuccessToast(t("account.deletion.deleted"));
  }

  return (
    <>
      <RowGroup isPlain>
        <Row
          title={t("account.deletion.erased")}
          subtitle={t("account.deletion.erasedHint")}
          leading={<IconTile icon={Trash} tone="danger" />}
        />
        <Row
          title={t("account.deletion.kept")}
          subtitle={t("account.deletion.keptHint")}
          leading={<IconTile icon={ArchiveBook} tone="neutral" />}
        />
        {isAdmin && (
          <Row
            title={t("account.deletion.handover")}
            subtitle={t("account.deletion.handoverHint")}
            leading={<IconTile icon={Profile2User} tone="warning" />}
          />
        )}
      </RowGroup>
      <FormError message={error ? getErrorMessage(error) : undefined} />
      <Button label={t("account.deletion.confirm")} variant="danger" onPress={handleDelete} />
      <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
    </>
  );
}
