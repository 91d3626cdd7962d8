import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { type Group, useCreateGroupMutation, useUpdateGroupMutation } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { FormError } from "../../../components/form/FormError";
import { SwitchRow } from "../../../components/form/SwitchRow";
import { TextField } from "../../../components/form/TextField";
import { useForm } from "../../../hooks/useForm";
import { nameSchema } from "../../../utils/validation";

const validationSchema = object({ name: nameSchema });

interface GroupFormProps {
  /** Absent for a new group. */
  group?: Group;
  onSaved: () => void;
}

export function GroupForm({ group, onSaved }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();

  const form = useForm({
    initialValues: { name: group?.name ?? "", active: group?.active ?? true },
    validationSchema,
    onSubmit: async ({ name, active }) => {
      if (group) await updateGroup({ id: group.id, body: { name, active } }).unwrap();
      else await createGroup({ body: { name } }).unwrap();
      onSaved();
    },
  });

  return (
    <>
      <TextField
        {...form.bindField("name")}
        label={t("people.groups.name")}
        placeholder={t("people.groups.namePlaceholder")}
        onSubmitEditing={form.submitForm}
      />
      {group && (
        <SwitchRow
          {...form.bindField("active")}
          label={t("people.groups.active")}
          hint={t("people.groups.activeHint")}
        />
      )}
      <FormError message={form.submitError} />
      <Button label={t("common.save")} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
