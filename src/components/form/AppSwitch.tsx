import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useTheme } from "../../theme/theme";
import type { AppSwitchProps } from "./AppSwitchProps";

export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.textSecondary, true: colors.successFill }}
      thumbColor={colors.onFill}
    />
  );
}
