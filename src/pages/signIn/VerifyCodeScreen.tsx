import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from "../../api/generated";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { FormError } from "../../components/form/FormError";
import { useForm } from "../../hooks/useForm";
import { useLocale } from "../../hooks/useLocale";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { useAppDispatch } from "../../redux/hooks";
import { startSession } from "../../redux/sessionThunks";
import { showSuccessToast } from "../../services/toast";
import { requiredTextSchema } from "../../utils/validation";
import { CODE_LENGTH, CodeField } from "./CodeField";
import { SignInLayout } from "./SignInLayout";

export function VerifyCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  const form = useForm({
    initialValues: { code: "" },
    validationSchema: object({
      code: requiredTextSchema.length(CODE_LENGTH, t("signIn.codeLength")),
    }),
    onSubmit: async ({ code }) => {
      const { token } = await verifySignInCode({ body: { email, code, locale } }).unwrap();
      await dispatch(startSession(token));
    },
  });

  async function handleCodeChange(code: string): Promise<void> {
    await form.setFieldValue("code", code);
    if (code.length === CODE_LENGTH) await form.submitForm();
  }

  async function resendCode(): Promise<void> {
    await requestSignInCode({ body: { email, locale } }).unwrap();
    showSuccessToast(t("signIn.resent"));
  }

  return (
    <SignInLayout title={t("signIn.codeTitle")} intro={t("signIn.codeIntro", { email })}>
      <Card>
        <CodeField
          label={t("signIn.code")}
          error={form.bindField("code").error}
          onChange={handleCodeChange}
        />
        <FormError message={form.submitError} />
        <Button
          label={t("signIn.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
      <Columns>
        <Button
          label={t("signIn.changeEmail")}
          variant="text"
          isCompact
          onPress={() => navigation.popTo("SignIn")}
        />
        <Button label={t("signIn.resend")} variant="text" isCompact onPress={resendCode} />
      </Columns>
    </SignInLayout>
  );
}
