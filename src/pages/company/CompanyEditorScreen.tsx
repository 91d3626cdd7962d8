import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateVendorMutation } from "../../api/generated";
import { VendorFields, vendorFormSchema } from "../../components/organization/VendorFields";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useMembership } from "../../hooks/useMembership";
import { useOwnVendorQuery } from "../../hooks/useOwnVendorQuery";
import { showSuccessToast } from "../../services/toast";

export function CompanyEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organizationId } = useMembership();
  const vendorQuery = useOwnVendorQuery();
  const [updateVendor] = useUpdateVendorMutation();
  const { name = "", contactEmail = "" } = vendorQuery.currentData ?? {};

  const form = useForm({
    initialValues: { name, contactEmail },
    validationSchema: vendorFormSchema,
    onSubmit: async (values) => {
      await updateVendor({ id: organizationId, body: vendorFormSchema.cast(values) }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("settings.company.edit")}
      subtitle={t("settings.company.editSubtitle")}
      query={vendorQuery}
      form={form}
      submitLabel={t("common.save")}
    >
      <VendorFields form={form} />
    </FormScreen>
  );
}
