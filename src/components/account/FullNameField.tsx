import User from "iconsax-react-nativejs/dist/esm/User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FieldBinding } from "../../hooks/useForm";
import { TextField } from "../form/TextField";

interface FullNameFieldProps extends FieldBinding<string> {
  hint?: string;
  onSubmitEditing: () => void;
}

/** The signed-in user's own name. */
export function FullNameField(props: FullNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("account.name.label")}
      placeholder={t("account.name.placeholder")}
      icon={User}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
