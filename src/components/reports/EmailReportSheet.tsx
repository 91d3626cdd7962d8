import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useEmailReportMutation, useEmailReportPreviewMutation } from "../../api/generated";
import type { ReportSource } from "../../api/lists/reports";
import { useForm } from "../../hooks/useForm";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { showSuccessToast } from "../../services/toast";
import { getRequiredMessage } from "../../utils/validation";
import { Button } from "../Button";
import { FormError } from "../form/FormError";
import { EmailField } from "../form/TextField";
import { Sheet, type SheetControl } from "../sheets/Sheet";
import { parseRecipients, recipientsSchema } from "./recipients";

const validationSchema = object({
  recipients: recipientsSchema.test(
    "minCount",
    getRequiredMessage,
    (text) => parseRecipients(text).length > 0,
  ),
});

interface EmailReportSheetProps {
  control: SheetControl;
  source: ReportSource;
}

export function EmailReportSheet({ control, source }: EmailReportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      control={control}
      title={t("reports.email.title")}
      subtitle={t("reports.email.subtitle")}
    >
      <EmailReportForm control={control} source={source} />
    </Sheet>
  );
}

function EmailReportForm({ control, source }: EmailReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const [emailReport] = useEmailReportMutation();
  const [emailReportPreview] = useEmailReportPreviewMutation();

  const form = useForm({
    initialValues: { recipients: account?.email ?? "" },
    validationSchema,
    onSubmit: async ({ recipients }) => {
      const body = { recipients: parseRecipients(recipients) };
      if ("id" in source) await emailReport({ ...source, body }).unwrap();
      else await emailReportPreview({ ...source, body }).unwrap();
      showSuccessToast(t("reports.email.queued"));
      control.close();
    },
  });

  return (
    <>
      <EmailField
        {...form.bindField("recipients")}
        label={t("reports.email.recipients")}
        hint={t("reports.email.recipientsHint")}
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.submitError} />
      <Button
        label={t("reports.email.send")}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
