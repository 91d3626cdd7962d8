import type { CSSProperties, ReactElement } from "react";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import type { AppSwitchProps } from "./AppSwitchProps";

/** The thumb of react-native-web's Switch overhangs its track, and disappears on a white card. */
export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactElement {
  const { colors } = useTheme();

  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={value}
      onClick={() => onChange(!value)}
      style={{
        ...trackStyle,
        justifyContent: value ? "flex-end" : "flex-start",
        backgroundColor: value ? colors.successFill : colors.textSecondary,
      }}
    >
      <span style={{ ...thumbStyle, backgroundColor: colors.onFill }} />
    </button>
  );
}

const trackStyle: CSSProperties = {
  display: "flex",
  width: 50,
  padding: 3,
  border: 0,
  borderRadius: radius.round,
  cursor: "pointer",
};

const thumbStyle: CSSProperties = { width: 24, height: 24, borderRadius: radius.round };
