import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  type Resource,
  type ResourceKind,
  useCreateResourceMutation,
  useUpdateResourceMutation,
} from "../../api/generated";
import { Button } from "../../components/Button";
import { ChipField } from "../../components/form/ChipField";
import { FormError } from "../../components/form/FormError";
import { SwitchRow } from "../../components/form/SwitchRow";
import { TextField } from "../../components/form/TextField";
import { useForm } from "../../hooks/useForm";
import { nameSchema } from "../../utils/validation";

const RESOURCE_KINDS: ResourceKind[] = ["dock", "elevator"];
const validationSchema = object({ label: nameSchema });

interface ResourceFormProps {
  locationId: string;
  /** Absent for a new resource. */
  resource?: Resource;
  onSaved: () => void;
}

export function ResourceForm({ locationId, resource, onSaved }: ResourceFormProps): ReactElement {
  const { t } = useTranslation();
  const [createResource] = useCreateResourceMutation();
  const [updateResource] = useUpdateResourceMutation();

  const form = useForm<Pick<Resource, "kind" | "label" | "active">>({
    initialValues: resource ?? { kind: "dock", label: "", active: true },
    validationSchema,
    onSubmit: async ({ kind, label, active }) => {
      if (resource) await updateResource({ id: resource.id, body: { label, active } }).unwrap();
      else await createResource({ body: { locationId, kind, label } }).unwrap();
      onSaved();
    },
  });

  return (
    <>
      {!resource && (
        <ChipField
          {...form.bindField("kind")}
          label={t("locations.resource.kind")}
          options={RESOURCE_KINDS.map((kind) => ({
            value: kind,
            label: t(`resourceKinds.${kind}`),
          }))}
        />
      )}
      <TextField
        {...form.bindField("label")}
        label={t("locations.resource.label")}
        placeholder={t(`locations.resource.labelPlaceholder.${form.values.kind}`)}
        onSubmitEditing={form.submitForm}
      />
      {resource && (
        <SwitchRow {...form.bindField("active")} label={t("locations.resource.isBookable")} />
      )}
      <FormError message={form.submitError} />
      <Button label={t("common.save")} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
