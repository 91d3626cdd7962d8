import { useNavigation } from "@react-navigation/native";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useRequestSignInCodeMutation } from "../../api/generated";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormError } from "../../components/form/FormError";
import { EmailField } from "../../components/form/TextField";
import { useForm } from "../../hooks/useForm";
import { useLocale } from "../../hooks/useLocale";
import { emailSchema } from "../../utils/validation";
import { SignInLayout } from "./SignInLayout";

const validationSchema = object({ email: emailSchema });

function getDayPeriod(): "morning" | "afternoon" | "evening" {
  const hour = new Date().getHours();
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  const form = useForm({
    initialValues: { email: "" },
    validationSchema,
    onSubmit: async (values) => {
      const { email } = validationSchema.cast(values);
      await requestSignInCode({ body: { email, locale } }).unwrap();
      navigation.navigate("VerifyCode", { email });
    },
  });

  return (
    <SignInLayout title={t(`signIn.greeting.${getDayPeriod()}`)} intro={t("signIn.intro")}>
      <Card>
        <EmailField
          {...form.bindField("email")}
          label={t("signIn.email")}
          placeholder={t("signIn.emailPlaceholder")}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        <FormError message={form.submitError} />
        <Button
          label={t("signIn.sendCode")}
          trailingIcon={Send2}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
    </SignInLayout>
  );
}
