import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCreateVendorMutation } from "../../api/generated";
import { StepList } from "../../components/organization/StepList";
import { VendorFields, vendorFormSchema } from "../../components/organization/VendorFields";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useOpenMembership } from "../../hooks/useOpenMembership";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { ChoicesButton } from "./ChoicesButton";

export function CreateVendorScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const openMembership = useOpenMembership();
  const [createVendor] = useCreateVendorMutation();

  const form = useForm({
    initialValues: { name: "", contactEmail: account?.email ?? "" },
    validationSchema: vendorFormSchema,
    onSubmit: async (values) => {
      const vendor = await createVendor({ body: vendorFormSchema.cast(values) }).unwrap();
      await openMembership({ organizationId: vendor.id, role: "vendor_admin" });
    },
  });

  return (
    <FormScreen
      title={t("account.createVendor.title")}
      subtitle={t("account.createVendor.subtitle")}
      leading={<ChoicesButton />}
      form={form}
      submitLabel={t("account.createVendor.submit")}
    >
      <VendorFields form={form} />
      <StepList
        title={t("account.onboarding.nextSteps")}
        steps={[
          {
            icon: Buildings2,
            title: t("account.createVendor.joinFacility"),
            description: t("account.createVendor.joinFacilityHint"),
          },
          {
            icon: DocumentUpload,
            title: t("account.createVendor.uploadInsurance"),
            description: t("account.createVendor.uploadInsuranceHint"),
          },
          {
            icon: Profile2User,
            title: t("account.createVendor.enrollCrew"),
            description: t("account.createVendor.enrollCrewHint"),
          },
        ]}
      />
    </FormScreen>
  );
}
