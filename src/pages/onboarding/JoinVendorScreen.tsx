import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useJoinVendorMutation } from "../../api/generated";
import { FullNameField } from "../../components/account/FullNameField";
import { Card } from "../../components/Card";
import {
  InviteCodeField,
  showInviteCodeError,
} from "../../components/organization/InviteCodeField";
import { StepList } from "../../components/organization/StepList";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useOpenMembership } from "../../hooks/useOpenMembership";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { nameSchema, requiredTextSchema } from "../../utils/validation";
import { ChoicesButton } from "./ChoicesButton";

const joinSchema = object({ inviteCode: requiredTextSchema, fullName: nameSchema });

export function JoinVendorScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const openMembership = useOpenMembership();
  const [joinVendor] = useJoinVendorMutation();

  const form = useForm({
    initialValues: { inviteCode: "", fullName: account?.fullName ?? "" },
    validationSchema: joinSchema,
    onSubmit: async (values, helpers) => {
      try {
        const employee = await joinVendor({ body: joinSchema.cast(values) }).unwrap();
        await openMembership({ organizationId: employee.vendorId, role: "employee" });
      } catch (error) {
        showInviteCodeError(error, helpers);
      }
    },
  });

  return (
    <FormScreen
      title={t("account.joinVendor.title")}
      subtitle={t("account.joinVendor.subtitle")}
      leading={<ChoicesButton />}
      form={form}
      submitLabel={t("account.joinVendor.submit")}
    >
      <Card>
        <InviteCodeField {...form.bindField("inviteCode")} onSubmitEditing={form.submitForm} />
        <FullNameField
          {...form.bindField("fullName")}
          hint={t("account.joinVendor.nameHint")}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <StepList
        title={t("account.onboarding.nextSteps")}
        steps={[
          {
            icon: Camera,
            title: t("account.joinVendor.takePortrait"),
            description: t("account.joinVendor.takePortraitHint"),
          },
          {
            icon: Personalcard,
            title: t("account.joinVendor.uploadId"),
            description: t("account.joinVendor.uploadIdHint"),
          },
          {
            icon: ScanBarcode,
            title: t("account.joinVendor.checkIn"),
            description: t("account.joinVendor.checkInHint"),
          },
        ]}
      />
    </FormScreen>
  );
}
