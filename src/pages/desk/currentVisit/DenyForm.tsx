import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { isApiError } from "../../../api/ApiError";
import { type DenyReasonCode, useDecideVisitMutation, type Visit } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { FormError } from "../../../components/form/FormError";
import { OptionList } from "../../../components/form/OptionList";
import { TextField } from "../../../components/form/TextField";
import type { Option } from "../../../components/Option";
import { useForm } from "../../../hooks/useForm";
import { showErrorToast, showInfoToast } from "../../../services/toast";
import { reasonSchema } from "../../../utils/validation";

const PRESET_CODES: DenyReasonCode[] = ["photo_mismatch", "not_at_desk", "not_expected"];

interface DenyValues {
  reasonCode: DenyReasonCode | "other";
  reason: string;
}

const validationSchema = object({
  reason: string().when("reasonCode", { is: "other", then: () => reasonSchema }),
});

interface DenyFormProps {
  visit: Visit;
  onDecided: () => void;
}

export function DenyForm({ visit, onDecided }: DenyFormProps): ReactElement {
  const { t } = useTranslation();
  const [decideVisit] = useDecideVisitMutation();

  async function denyEntry({ reasonCode, reason }: DenyValues): Promise<void> {
    const reasonInput = reasonCode === "other" ? { reason } : { denyReasonCode: reasonCode };
    try {
      await decideVisit({ id: visit.id, body: { decision: "deny", ...reasonInput } }).unwrap();
      showInfoToast(t("desk.deny.denied", { name: visit.employeeName }));
    } catch (error) {
      // After a conflict the card and this form leave the screen, so only a toast can explain it.
      if (!isApiError(error) || error.status !== 409) throw error;
      showErrorToast(error);
    }
    onDecided();
  }

  const form = useForm<DenyValues>({
    initialValues: {
      reasonCode: visit.state === "alarm" ? "not_expected" : "photo_mismatch",
      reason: "",
    },
    validationSchema,
    onSubmit: denyEntry,
  });
  const reasonCodeField = form.bindField("reasonCode");
  const options: Option<DenyValues["reasonCode"]>[] = [
    ...PRESET_CODES.map((value) => ({ value, label: t(`access.denyReasons.${value}`) })),
    { value: "other", label: t("desk.deny.otherReason") },
  ];

  return (
    <>
      <OptionList
        options={options}
        selectedValues={[reasonCodeField.value]}
        onSelect={reasonCodeField.onChange}
      />
      {reasonCodeField.value === "other" && (
        <TextField
          {...form.bindField("reason")}
          label={t("desk.deny.reason")}
          multiline
          autoFocus
        />
      )}
      <FormError message={form.submitError} />
      <Button
        label={t("desk.deny.submit")}
        variant="danger"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
