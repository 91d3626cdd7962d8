import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import type { Facility } from "../../api/generated";
import type { Form } from "../../hooks/useForm";
import { nameSchema, requiredTextSchema } from "../../utils/validation";
import { Card } from "../Card";
import { TextField } from "../form/TextField";
import { TimeZoneField } from "./TimeZoneField";

export const facilityFormSchema = object({ name: nameSchema, timezone: requiredTextSchema });

export function FacilityFields({
  form,
}: {
  form: Form<Pick<Facility, "name" | "timezone">>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        {...form.bindField("name")}
        label={t("settings.facility.name")}
        placeholder={t("settings.facility.namePlaceholder")}
        icon={Buildings2}
        autoCapitalize="words"
      />
      <TimeZoneField {...form.bindField("timezone")} />
    </Card>
  );
}
