import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useForm } from "../../hooks/useForm";
import { reasonSchema } from "../../utils/validation";
import { Button, type ButtonVariant } from "../Button";
import { ChipField } from "../form/ChipField";
import { FormError } from "../form/FormError";
import { TextField } from "../form/TextField";
import { Sheet, type SheetControl } from "./Sheet";

const validationSchema = object({ reason: reasonSchema });

interface ReasonFormProps {
  control: SheetControl;
  /** Pressing one fills in the reason. */
  suggestions: string[];
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: (reason: string) => Promise<unknown>;
}

interface ReasonSheetProps extends ReasonFormProps {
  title: string;
  message: string;
}

/** Confirms a decision that needs a reason. */
export function ReasonSheet({ title, message, ...formProps }: ReasonSheetProps): ReactElement {
  return (
    <Sheet control={formProps.control} title={title} subtitle={message}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}

function ReasonForm({
  control,
  suggestions,
  confirmLabel,
  confirmVariant = "danger",
  onConfirm,
}: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: "" },
    validationSchema,
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      control.close();
    },
  });
  const reasonField = form.bindField("reason");

  return (
    <>
      <ChipField
        label={t("approvals.reason.suggestions")}
        options={suggestions.map((text) => ({ value: text, label: text }))}
        value={reasonField.value}
        onChange={reasonField.onChange}
      />
      <TextField
        {...reasonField}
        label={t("approvals.reason.label")}
        hint={t("approvals.reason.hint")}
        placeholder={t("approvals.reason.placeholder")}
        multiline
      />
      <FormError message={form.submitError} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
