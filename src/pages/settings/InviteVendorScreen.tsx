import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetFacilityQuery, useRegenerateFacilityInviteCodeMutation } from "../../api/generated";
import { InviteCodeCard } from "../../components/InviteCodeCard";
import { RegenerateInviteCodeButton } from "../../components/organization/RegenerateInviteCodeButton";
import { StepList } from "../../components/organization/StepList";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsUnlimitedAdmin, useMembership } from "../../hooks/useMembership";

export function InviteVendorScreen(): ReactElement {
  const { t } = useTranslation();
  const canRegenerate = useIsUnlimitedAdmin();
  const facilityQuery = useGetFacilityQuery({ id: useMembership().organizationId });
  const [regenerateInviteCode] = useRegenerateFacilityInviteCodeMutation();

  return (
    <ScrollScreen
      title={t("settings.inviteVendor.title")}
      subtitle={t("settings.inviteVendor.subtitle")}
      onRefresh={facilityQuery.refetch}
    >
      <QueryContent query={facilityQuery} skeleton={{ cardHeights: [80, 240] }}>
        {({ id, name, inviteCode }) => (
          <>
            <InviteCodeCard
              inviteCode={inviteCode}
              hint={t("settings.inviteVendor.codeHint")}
              buildShareMessage={(formattedCode) =>
                t("settings.inviteVendor.shareMessage", {
                  facilityName: name,
                  inviteCode: formattedCode,
                })
              }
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
              <RegenerateInviteCodeButton
                onRegenerate={() => regenerateInviteCode({ id }).unwrap()}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
