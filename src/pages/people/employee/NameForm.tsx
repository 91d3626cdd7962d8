import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { type Employee, useUpdateEmployeeMutation } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { FormError } from "../../../components/form/FormError";
import { TextField } from "../../../components/form/TextField";
import { useForm } from "../../../hooks/useForm";
import { showSuccessToast } from "../../../services/toast";
import { nameSchema } from "../../../utils/validation";
import { NameChangeWarning } from "./NameChangeWarning";

const validationSchema = object({ fullName: nameSchema });

interface NameFormProps {
  employee: Employee;
  onSaved: () => void;
}

export function NameForm({ employee, onSaved }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const [updateEmployee] = useUpdateEmployeeMutation();

  const form = useForm({
    initialValues: { fullName: employee.fullName },
    validationSchema,
    onSubmit: async (body) => {
      await updateEmployee({ id: employee.id, body }).unwrap();
      showSuccessToast(t("common.saved"));
      onSaved();
    },
  });

  return (
    <>
      <TextField
        {...form.bindField("fullName")}
        label={t("people.fields.fullName")}
        hint={t("people.editor.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submitForm}
      />
      <NameChangeWarning employee={employee} fullName={form.values.fullName} />
      <FormError message={form.submitError} />
      <Button label={t("common.save")} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
