import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRegenerateVendorInviteCodeMutation } from "../../api/generated";
import { InviteCodeCard } from "../../components/InviteCodeCard";
import { RegenerateCodeButton } from "../../components/organization/RegenerateCodeButton";
import { Section } from "../../components/Section";
import { useMembership } from "../../hooks/useMembership";

export function InviteCodeSection({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const { organizationId, organizationName } = useMembership();
  const [regenerateInviteCode] = useRegenerateVendorInviteCodeMutation();

  return (
    <Section title={t("vendorHome.inviteCode")}>
      <InviteCodeCard
        inviteCode={inviteCode}
        hint={t("vendorHome.inviteCodeHint")}
        buildShareMessage={(code) =>
          t("vendorHome.inviteMessage", { code, vendorName: organizationName })
        }
      />
      <RegenerateCodeButton
        codeType="inviteCode"
        onRegenerate={() => regenerateInviteCode({ id: organizationId }).unwrap()}
      />
    </Section>
  );
}
