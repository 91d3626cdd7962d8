import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCreateInvitationMutation } from "../../api/generated";
import { useLocationList } from "../../api/lists/locations";
import { roleIcons } from "../../components/account/roleIcons";
import { Card } from "../../components/Card";
import { EmailField } from "../../components/form/TextField";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useMembership } from "../../hooks/useMembership";
import { showSuccessToast } from "../../services/toast";
import { emailSchema } from "../../utils/validation";
import { StaffAccessFields } from "./StaffAccessFields";
import { buildAccessBody, buildAccessValues, staffAccessSchema } from "./staffAccessForm";

const invitationSchema = staffAccessSchema.shape({ email: emailSchema });

export function InviteStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFacility = useMembership().role === "admin";
  const locationList = useLocationList({ skip: !isFacility });
  const [createInvitation] = useCreateInvitationMutation();

  const form = useForm({
    initialValues: { email: "", ...buildAccessValues() },
    validationSchema: invitationSchema,
    onSubmit: async (values) => {
      const email = values.email.trim();
      const access = isFacility ? buildAccessBody(values) : { role: "vendor_admin" as const };
      await createInvitation({ body: { email, ...access } }).unwrap();
      showSuccessToast(t("settings.invitation.sent", { email }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={isFacility ? t("settings.staff.facility.invite") : t("settings.staff.vendor.invite")}
      subtitle={t("settings.invitation.subtitle")}
      query={isFacility ? locationList : undefined}
      form={form}
      submitLabel={t("settings.invitation.send")}
    >
      <Card>
        <EmailField
          {...form.bindField("email")}
          label={t("settings.invitation.email")}
          placeholder={t("signIn.emailPlaceholder")}
          hint={t("settings.invitation.emailHint")}
          autoComplete="off"
        />
      </Card>
      {isFacility ? (
        <StaffAccessFields form={form} locations={locationList.currentData ?? []} />
      ) : (
        <RowCard
          title={t("roles.vendor_admin")}
          subtitle={t("settings.staff.roleHints.vendor_admin")}
          leading={<IconTile icon={roleIcons.vendor_admin} />}
        />
      )}
    </FormScreen>
  );
}
