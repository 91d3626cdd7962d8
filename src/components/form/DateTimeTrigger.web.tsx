import { type CSSProperties, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import type { DateTimeTriggerProps } from "./DateTimeTriggerProps";

/** Covers `children` with a transparent HTML input, which opens the browser's picker. */
export function DateTimeTrigger({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeTriggerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={isFocused && [styles.focusRing, { outlineColor: colors.accent }]}>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...inputStyle, colorScheme: isDark ? "dark" : "light" }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

const styles = StyleSheet.create({
  focusRing: { borderRadius: radius.control, outlineStyle: "solid", outlineWidth: 2 },
});
