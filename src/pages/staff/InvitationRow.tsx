import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import More from "iconsax-react-nativejs/dist/esm/More";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type Invitation,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
} from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { MenuSheet } from "../../components/sheets/MenuSheet";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useMembership } from "../../hooks/useMembership";
import { showSuccessToast } from "../../services/toast";
import { sizes } from "../../theme/tokens";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { AccessBadges } from "./AccessBadges";

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, email, role, locationIds, expiresAt } = invitation;
  const { t } = useTranslation();
  const { timezone } = useMembership();
  const menuSheet = useDisclosure();
  const revocationSheet = useDisclosure();
  const [createInvitation] = useCreateInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const isExpired = Date.parse(expiresAt) <= useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const date = formatDate(getLocalDate(expiresAt, timezone ?? undefined), "monthDay");

  async function handleResend(): Promise<void> {
    await createInvitation({ body: { email, role, locationIds } }).unwrap();
    showSuccessToast(t("settings.invitation.sent", { email }));
  }

  async function handleRevoke(): Promise<void> {
    await revokeInvitation({ id }).unwrap();
    showSuccessToast(t("settings.invitation.revoked"));
  }

  return (
    <>
      <Row
        title={email}
        subtitle={
          isExpired
            ? t("settings.invitation.expired")
            : t("account.invitations.validUntil", { date })
        }
        leading={
          <IconTile icon={Sms} tone={isExpired ? "danger" : "warning"} size={sizes.touchTarget} />
        }
        trailing={<AppIcon icon={More} color="textSecondary" />}
        hasChevron={false}
        onPress={menuSheet.open}
      >
        <AccessBadges role={role} locationIds={locationIds} />
      </Row>
      <MenuSheet
        control={menuSheet}
        title={email}
        items={[
          {
            icon: Send2,
            label: t("settings.invitation.resend"),
            description: t("settings.invitation.resendHint"),
            onPress: handleResend,
          },
          {
            icon: CloseCircle,
            label: t("settings.invitation.revoke"),
            isDestructive: true,
            onPress: revocationSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        control={revocationSheet}
        title={t("settings.invitation.revokeTitle")}
        message={t("settings.invitation.revokeMessage", { email })}
        confirmLabel={t("settings.invitation.revoke")}
        onConfirm={handleRevoke}
      />
    </>
  );
}
