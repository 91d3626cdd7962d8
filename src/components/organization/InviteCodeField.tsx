import type { FormikHelpers } from "formik";
import Key from "iconsax-react-nativejs/dist/esm/Key";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/ApiError";
import { getErrorMessage } from "../../api/getErrorMessage";
import type { FieldBinding } from "../../hooks/useForm";
import { TextField } from "../form/TextField";

interface InviteCodeFieldProps extends FieldBinding<string> {
  onSubmitEditing: () => void;
}

export function InviteCodeField(props: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("settings.inviteCode.label")}
      hint={t("settings.inviteCode.hint")}
      placeholder="XXXX-XXXX"
      icon={Key}
      maxLength={50}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
    />
  );
}

/** Shows an unknown code beside the field `inviteCode`, and rethrows any other `error`. */
export function showInviteCodeError<Values extends { inviteCode: string }>(
  error: unknown,
  helpers: FormikHelpers<Values>,
): void {
  if (!hasErrorCode(error, "invite_code_not_found")) throw error;
  helpers.setFieldError("inviteCode", getErrorMessage(error));
}
