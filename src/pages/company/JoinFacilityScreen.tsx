import { useNavigation } from "@react-navigation/native";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useJoinFacilityMutation } from "../../api/generated";
import { Card } from "../../components/Card";
import {
  InviteCodeField,
  showInviteCodeError,
} from "../../components/organization/InviteCodeField";
import { StepList } from "../../components/organization/StepList";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { showInfoToast, showSuccessToast } from "../../services/toast";
import { requiredTextSchema } from "../../utils/validation";

const joinSchema = object({ inviteCode: requiredTextSchema });

export function JoinFacilityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [joinFacility] = useJoinFacilityMutation();

  const form = useForm({
    initialValues: { inviteCode: "" },
    validationSchema: joinSchema,
    onSubmit: async (values, helpers) => {
      try {
        const { name, status } = await joinFacility({ body: joinSchema.cast(values) }).unwrap();
        if (status === "pending") showSuccessToast(t("settings.joinFacility.joined", { name }));
        else showInfoToast(t("settings.joinFacility.alreadyJoined", { name }));
        navigation.goBack();
      } catch (error) {
        showInviteCodeError(error, helpers);
      }
    },
  });

  return (
    <FormScreen
      title={t("settings.joinFacility.title")}
      subtitle={t("settings.joinFacility.subtitle")}
      form={form}
      submitLabel={t("settings.joinFacility.submit")}
    >
      <Card>
        <InviteCodeField {...form.bindField("inviteCode")} onSubmitEditing={form.submitForm} />
      </Card>
      <StepList
        title={t("account.onboarding.nextSteps")}
        steps={[
          {
            icon: Briefcase,
            title: t("settings.joinFacility.share"),
            description: t("settings.joinFacility.shareHint"),
          },
          {
            icon: Profile2User,
            title: t("settings.joinFacility.submitEmployees"),
            description: t("settings.joinFacility.submitEmployeesHint"),
          },
          {
            icon: ShieldTick,
            title: t("settings.joinFacility.review"),
            description: t("settings.joinFacility.reviewHint"),
          },
        ]}
      />
    </FormScreen>
  );
}
