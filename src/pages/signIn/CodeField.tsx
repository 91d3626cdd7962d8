import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import OtpTextInput from "react-native-otp-textinput";
import { FieldFrame, type FieldLabelProps } from "../../components/form/FieldFrame";
import { useTheme } from "../../theme/theme";
import { fonts, radius } from "../../theme/tokens";

export const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldLabelProps {
  onChange: (code: string) => void;
}

export function CodeField({ label, error, onChange }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyle = { ...styles.input, color: colors.text };

  return (
    <FieldFrame label={label} error={error}>
      {/* One cell holds the whole code: with six cells, a pasted or autofilled code is dropped. */}
      <OtpTextInput
        inputCount={1}
        inputCellLength={CODE_LENGTH}
        aria-label={label}
        placeholder={"•".repeat(CODE_LENGTH)}
        placeholderTextColor={colors.textSecondary}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        maxFontSizeMultiplier={1.3}
        handleTextChange={onChange}
        tintColor={error ? colors.danger : colors.accent}
        textInputStyle={inputStyle}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    width: "100%",
    height: 64,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.control,
    fontFamily: fonts.bold,
    fontWeight: "normal",
    fontSize: 28,
    letterSpacing: 12,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
