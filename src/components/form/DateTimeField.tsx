import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { FieldBinding } from "../../hooks/useForm";
import { spacing } from "../../theme/tokens";
import { ClearButton } from "./ClearButton";
import { DateTimeTrigger } from "./DateTimeTrigger";
import { FieldFrame, type FieldLabelProps } from "./FieldFrame";
import { formatPickedValue } from "./formatPickedValue";
import { PickerBox } from "./PickerBox";

interface DateTimeFieldProps extends FieldLabelProps, FieldBinding<string> {
  /** The value is `YYYY-MM-DD` for `date` and `HH:mm` for `time`; empty when nothing is picked. */
  mode: "date" | "time";
  placeholder?: string;
  isClearable?: boolean;
}

export function DateTimeField({
  mode,
  label,
  hint,
  error,
  value,
  onChange,
  placeholder,
  isClearable,
}: DateTimeFieldProps): ReactElement {
  const hasClearButton = isClearable === true && value !== "";

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.container}>
        <DateTimeTrigger mode={mode} label={label} value={value} onChange={onChange}>
          <PickerBox
            icon={mode === "date" ? Calendar : undefined}
            text={formatPickedValue(mode, value)}
            placeholder={placeholder}
            hasError={Boolean(error)}
          >
            {hasClearButton && <View style={styles.clearButtonSpace} />}
          </PickerBox>
        </DateTimeTrigger>
        {hasClearButton && (
          <View style={styles.clearButton}>
            <ClearButton fieldLabel={label} onPress={() => onChange("")} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  clearButtonSpace: { width: spacing.gutter },
  clearButton: { position: "absolute", right: spacing.medium },
});
