import { useNavigation } from "@react-navigation/native";
import Notification from "iconsax-react-nativejs/dist/esm/Notification";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type DocumentType,
  useGetFacilityQuery,
  useUpdateFacilityMutation,
} from "../../api/generated";
import { Card } from "../../components/Card";
import { MultiChipField } from "../../components/form/ChipField";
import { SwitchRow } from "../../components/form/SwitchRow";
import { TextField } from "../../components/form/TextField";
import type { Option } from "../../components/Option";
import { RowGroup } from "../../components/RowGroup";
import { FormScreen } from "../../components/screen/FormScreen";
import { Section } from "../../components/Section";
import { useForm } from "../../hooks/useForm";
import { useMembership } from "../../hooks/useMembership";
import { showSuccessToast } from "../../services/toast";
import { OWNER_DOCUMENT_TYPES } from "../../utils/documentTypes";
import { buildFacilityChanges, buildInitialValues, documentRulesSchema } from "./documentRulesForm";

export function DocumentRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organizationId } = useMembership();
  const facilityQuery = useGetFacilityQuery({ id: organizationId });
  const [updateFacility] = useUpdateFacilityMutation();

  const form = useForm({
    initialValues: buildInitialValues(facilityQuery.currentData),
    validationSchema: documentRulesSchema,
    onSubmit: async (values) => {
      await updateFacility({ id: organizationId, body: buildFacilityChanges(values) }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });

  function buildOption(type: DocumentType): Option<DocumentType> {
    return { value: type, label: t(`documentTypes.${type}`) };
  }

  return (
    <FormScreen
      title={t("settings.rules.title")}
      subtitle={t("settings.rules.subtitle")}
      query={facilityQuery}
      form={form}
      submitLabel={t("common.save")}
    >
      <Section title={t("settings.rules.requiredDocuments")}>
        <Card>
          <MultiChipField
            {...form.bindField("requiredVendorDocumentTypes")}
            label={t("settings.rules.vendorDocuments")}
            options={OWNER_DOCUMENT_TYPES.vendor.map(buildOption)}
          />
          <MultiChipField
            {...form.bindField("requiredEmployeeDocumentTypes")}
            label={t("settings.rules.employeeDocuments")}
            hint={t("settings.rules.requiredHint")}
            options={OWNER_DOCUMENT_TYPES.employee.map(buildOption)}
          />
          <TextField
            {...form.bindField("minimumLiabilityAmount")}
            label={t("settings.rules.minimumLiability")}
            placeholder={t("settings.rules.minimumLiabilityPlaceholder")}
            hint={t("settings.rules.minimumLiabilityHint")}
            icon={ShieldTick}
            inputMode="numeric"
          />
        </Card>
      </Section>
      <Section title={t("settings.rules.expiry")}>
        <RowGroup>
          <SwitchRow
            {...form.bindField("lockoutOnExpiry")}
            label={t("settings.rules.lockout")}
            hint={t("settings.rules.lockoutOnHint")}
          />
        </RowGroup>
        <Card>
          <TextField
            {...form.bindField("warnDays")}
            label={t("settings.rules.warnDays")}
            hint={t("settings.rules.warnDaysHint")}
            icon={Notification}
            inputMode="numeric"
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
