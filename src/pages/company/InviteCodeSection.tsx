import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRegenerateVendorInviteCodeMutation } from "../../api/generated";
import { InviteCodeCard } from "../../components/InviteCodeCard";
import { RegenerateInviteCodeButton } from "../../components/organization/RegenerateInviteCodeButton";
import { Section } from "../../components/Section";
import { useMembership } from "../../hooks/useMembership";

export function InviteCodeSection({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const { organizationId, organizationName } = useMembership();
  const [regenerateInviteCode] = useRegenerateVendorInviteCodeMutation();

  return (
    <Section title={t("settings.company.inviteCode")}>
      <InviteCodeCard
        inviteCode={inviteCode}
        hint={t("settings.company.inviteCodeHint")}
        buildShareMessage={(formattedCode) =>
          t("settings.company.shareMessage", {
            vendorName: organizationName,
            inviteCode: formattedCode,
          })
        }
      />
      <RegenerateInviteCodeButton
        onRegenerate={() => regenerateInviteCode({ id: organizationId }).unwrap()}
      />
    </Section>
  );
}
