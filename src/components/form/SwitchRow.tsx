import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import type { FieldBinding } from "../../hooks/useForm";
import { useTheme } from "../../theme/theme";
import { Row } from "../Row";

interface SwitchRowProps extends FieldBinding<boolean> {
  label: string;
  hint?: string;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.textSecondary, true: colors.successFill }}
          thumbColor={colors.onFill}
          {...Platform.select({ web: { activeThumbColor: colors.onFill } })}
        />
      }
    />
  );
}
