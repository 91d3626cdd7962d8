import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import type { VendorProfile } from "../../api/generated";
import type { Form } from "../../hooks/useForm";
import { emailSchema, nameSchema } from "../../utils/validation";
import { Card } from "../Card";
import { EmailField, TextField } from "../form/TextField";

export const vendorFormSchema = object({ name: nameSchema, contactEmail: emailSchema });

export function VendorFields({
  form,
}: {
  form: Form<Pick<VendorProfile, "name" | "contactEmail">>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        {...form.bindField("name")}
        label={t("settings.company.name")}
        placeholder={t("settings.company.namePlaceholder")}
        icon={Briefcase}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <EmailField
        {...form.bindField("contactEmail")}
        label={t("settings.company.contactEmail")}
        hint={t("settings.company.contactEmailHint")}
        autoComplete="email"
      />
    </Card>
  );
}
