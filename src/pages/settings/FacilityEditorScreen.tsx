import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateFacilityMutation } from "../../api/generated";
import { FacilityFields, facilityFormSchema } from "../../components/organization/FacilityFields";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useFacilityTimezone, useMembership } from "../../hooks/useMembership";
import { showSuccessToast } from "../../services/toast";

export function FacilityEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organizationId, organizationName } = useMembership();
  const timezone = useFacilityTimezone();
  const [updateFacility] = useUpdateFacilityMutation();

  const form = useForm({
    initialValues: { name: organizationName, timezone },
    validationSchema: facilityFormSchema,
    onSubmit: async (values) => {
      await updateFacility({ id: organizationId, body: facilityFormSchema.cast(values) }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("settings.facility.edit")}
      subtitle={t("settings.facility.editSubtitle")}
      form={form}
      submitLabel={t("common.save")}
    >
      <FacilityFields form={form} />
    </FormScreen>
  );
}
