import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCreateFacilityMutation } from "../../api/generated";
import { roleIcons } from "../../components/account/roleIcons";
import { FacilityFields, facilityFormSchema } from "../../components/organization/FacilityFields";
import { StepList } from "../../components/organization/StepList";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useOpenMembership } from "../../hooks/useOpenMembership";
import { getDateFormatter } from "../../utils/dateFormatter";
import { ChoicesButton } from "./ChoicesButton";

export function CreateFacilityScreen(): ReactElement {
  const { t } = useTranslation();
  const openMembership = useOpenMembership();
  const [createFacility] = useCreateFacilityMutation();

  const form = useForm({
    initialValues: { name: "", timezone: getDateFormatter({}).resolvedOptions().timeZone },
    validationSchema: facilityFormSchema,
    onSubmit: async (values) => {
      const facility = await createFacility({ body: facilityFormSchema.cast(values) }).unwrap();
      await openMembership({ organizationId: facility.id, role: "admin" });
    },
  });

  return (
    <FormScreen
      title={t("account.createFacility.title")}
      subtitle={t("account.createFacility.subtitle")}
      leading={<ChoicesButton />}
      form={form}
      submitLabel={t("account.createFacility.submit")}
    >
      <FacilityFields form={form} />
      <StepList
        title={t("account.onboarding.nextSteps")}
        steps={[
          {
            icon: LocationIcon,
            title: t("account.createFacility.addLocation"),
            description: t("account.createFacility.addLocationHint"),
          },
          {
            icon: roleIcons.vendor_admin,
            title: t("account.createFacility.inviteVendors"),
            description: t("account.createFacility.inviteVendorsHint"),
          },
          {
            icon: roleIcons.security,
            title: t("account.createFacility.addSecurity"),
            description: t("account.createFacility.addSecurityHint"),
          },
        ]}
      />
    </FormScreen>
  );
}
