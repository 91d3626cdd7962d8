import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type StaffMember,
  useGetStaffMemberQuery,
  useUpdateStaffMemberMutation,
} from "../../api/generated";
import { useLocationList } from "../../api/lists/locations";
import { combineQueries } from "../../api/QueryResult";
import { IdentityHeader } from "../../components/account/IdentityHeader";
import { Card } from "../../components/Card";
import { Portrait } from "../../components/Portrait";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { showSuccessToast } from "../../services/toast";
import { sizes } from "../../theme/tokens";
import { StaffAccessFields } from "./StaffAccessFields";
import { buildAccessBody, buildAccessValues, staffAccessSchema } from "./staffAccessForm";

export function StaffEditorScreen({
  route,
}: StaticScreenProps<{ membershipId: string }>): ReactElement {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = combineQueries(useGetStaffMemberQuery({ id: membershipId }), useLocationList());
  const [updateStaffMember] = useUpdateStaffMemberMutation();
  const [member, locations = []] = query.currentData ?? [];

  const form = useForm({
    initialValues: buildAccessValues(member),
    validationSchema: staffAccessSchema,
    onSubmit: async (values) => {
      await updateStaffMember({ id: membershipId, body: buildAccessBody(values) }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("settings.staff.editTitle")}
      subtitle={t("settings.staff.editSubtitle")}
      query={query}
      form={form}
      submitLabel={t("common.save")}
    >
      {member && <MemberCard member={member} />}
      <StaffAccessFields form={form} locations={locations} />
    </FormScreen>
  );
}

function MemberCard({ member }: { member: StaffMember }): ReactElement {
  const name = member.fullName ?? member.email;
  return (
    <Card>
      <IdentityHeader
        leading={<Portrait name={name} size={sizes.button} />}
        name={name}
        detail={member.email}
      />
    </Card>
  );
}
