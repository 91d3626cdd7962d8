import { type ReactElement, useContext, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "../../theme/theme";
import { fonts, spacing } from "../../theme/tokens";
import { IsInSheetContext } from "../sheets/IsInSheetContext";
import { InputBox, type InputBoxProps } from "./InputBox";
import { SheetTextInput } from "./SheetTextInput";

type TextBoxProps = TextInputProps & Omit<InputBoxProps, "isActive">;

/** A text input in an InputBox. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextBox({
  icon,
  hasError,
  background,
  children,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <InputBox icon={icon} hasError={hasError} background={background} isActive={isFocused}>
      <Input
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multiline]}
      />
      {children}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.medium,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, textAlignVertical: "top" },
});
