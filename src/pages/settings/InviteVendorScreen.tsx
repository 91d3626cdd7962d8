import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetFacilityQuery, useRegenerateFacilityInviteCodeMutation } from "../../api/generated";
import { Button } from "../../components/Button";
import { InviteCodeCard } from "../../components/InviteCodeCard";
import { RegenerateCodeButton } from "../../components/organization/RegenerateCodeButton";
import { StepList } from "../../components/organization/StepList";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsUnlimitedAdmin, useMembership } from "../../hooks/useMembership";
import { shareText } from "../../services/textSharing";
import { formatInviteCode } from "../../utils/formatInviteCode";

export function InviteVendorScreen(): ReactElement {
  const { t } = useTranslation();
  const canRegenerate = useIsUnlimitedAdmin();
  const { organizationId, organizationName } = useMembership();
  const facilityQuery = useGetFacilityQuery({ id: organizationId });
  const [regenerateInviteCode] = useRegenerateFacilityInviteCodeMutation();
  const facility = facilityQuery.currentData;

  function buildShareMessage(inviteCode: string): string {
    return t("settings.inviteVendor.shareMessage", { facilityName: organizationName, inviteCode });
  }

  return (
    <ScrollScreen
      title={t("settings.inviteVendor.title")}
      subtitle={t("settings.inviteVendor.subtitle")}
      onRefresh={facilityQuery.refetch}
      footer={
        facility && (
          <Button
            label={t("settings.inviteVendor.send")}
            trailingIcon={Send2}
            onPress={() => shareText(buildShareMessage(formatInviteCode(facility.inviteCode)))}
          />
        )
      }
    >
      <QueryContent query={facilityQuery} skeleton={{ rowCount: 4 }}>
        {({ id, inviteCode }) => (
          <>
            <InviteCodeCard
              inviteCode={inviteCode}
              hint={t("settings.inviteVendor.codeHint")}
              buildShareMessage={buildShareMessage}
            />
            <StepList
              title={t("settings.inviteVendor.howItWorks")}
              steps={[
                {
                  icon: Send2,
                  title: t("settings.inviteVendor.share"),
                  description: t("settings.inviteVendor.shareHint"),
                },
                {
                  icon: DocumentUpload,
                  title: t("settings.inviteVendor.enroll"),
                  description: t("settings.inviteVendor.enrollHint"),
                },
                {
                  icon: ShieldTick,
                  title: t("settings.inviteVendor.approve"),
                  description: t("settings.inviteVendor.approveHint"),
                },
              ]}
            />
            {canRegenerate && (
              <RegenerateCodeButton
                codeType="inviteCode"
                onRegenerate={() => regenerateInviteCode({ id }).unwrap()}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
