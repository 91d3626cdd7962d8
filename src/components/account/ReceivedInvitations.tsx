import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type PendingInvitation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from "../../api/generated";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useOpenMembership } from "../../hooks/useOpenMembership";
import { sizes } from "../../theme/tokens";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { Columns } from "../Columns";
import { IconTile } from "../IconTile";
import { Section } from "../Section";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { IdentityHeader } from "./IdentityHeader";
import { roleIcons } from "./roleIcons";

export function ReceivedInvitations({
  invitations,
}: {
  invitations: PendingInvitation[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (invitations.length === 0) return null;

  return (
    <Section title={t("account.invitations.title")}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}

function InvitationCard({ invitation }: { invitation: PendingInvitation }): ReactElement {
  const { id, role, organizationName, expiresAt } = invitation;
  const { t } = useTranslation();
  const declineSheet = useDisclosure();
  const openMembership = useOpenMembership();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const date = formatDate(getLocalDate(expiresAt), "monthDay");

  async function handleAccept(): Promise<void> {
    await openMembership(await acceptInvitation({ id }).unwrap());
  }

  return (
    <Card>
      <IdentityHeader
        leading={<IconTile icon={roleIcons[role]} tone="success" size={sizes.field} />}
        name={organizationName}
        detail={joinDetails(t(`roles.${role}`), t("account.invitations.validUntil", { date }))}
      />
      <Columns>
        <Button
          label={t("account.invitations.decline")}
          variant="secondary"
          onPress={declineSheet.open}
        />
        <Button label={t("account.invitations.accept")} variant="success" onPress={handleAccept} />
      </Columns>
      <ConfirmSheet
        control={declineSheet}
        title={t("account.invitations.declineTitle")}
        message={t("account.invitations.declineMessage", { organizationName })}
        confirmLabel={t("account.invitations.decline")}
        onConfirm={() => declineInvitation({ id }).unwrap()}
      />
    </Card>
  );
}
