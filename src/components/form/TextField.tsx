import type { Icon } from "iconsax-react-nativejs";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import { type ReactElement, useContext } from "react";
import type { TextInputProps } from "react-native";
import type { FieldBinding } from "../../hooks/useForm";
import { SheetEditContext } from "../sheets/SheetEditContext";
import { FieldFrame, type FieldLabelProps } from "./FieldFrame";
import { TextBox } from "./TextBox";

interface TextFieldProps
  extends FieldLabelProps, FieldBinding<string>, Omit<TextInputProps, "value" | "onChange"> {
  icon?: Icon;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const markSheetEdited = useContext(SheetEditContext);

  function handleChange(text: string): void {
    markSheetEdited?.();
    onChange(text);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        onChangeText={handleChange}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField icon={Sms} inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
