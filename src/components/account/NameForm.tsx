import type { ReactElement } from "react";
import { object } from "yup";
import { useUpdateAccountMutation } from "../../api/generated";
import { useForm } from "../../hooks/useForm";
import { nameSchema } from "../../utils/validation";
import { Button } from "../Button";
import { FormError } from "../form/FormError";
import { FullNameField } from "./FullNameField";

const nameFormSchema = object({ fullName: nameSchema });

interface NameFormProps {
  initialName: string;
  hint?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function NameForm({ initialName, hint, submitLabel, onSaved }: NameFormProps): ReactElement {
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    initialValues: { fullName: initialName },
    validationSchema: nameFormSchema,
    onSubmit: async (values) => {
      await updateAccount({ body: nameFormSchema.cast(values) }).unwrap();
      onSaved?.();
    },
  });

  return (
    <>
      <FullNameField
        {...form.bindField("fullName")}
        hint={hint}
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.submitError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
