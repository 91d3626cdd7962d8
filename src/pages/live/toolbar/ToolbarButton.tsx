import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import type { ButtonAction } from "../../../components/Button";
import { CountBadge } from "../../../components/CountBadge";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../theme/tokens";

interface ToolbarButtonProps extends ButtonAction {
  icon: Icon;
  /** Default: `label`. */
  accessibilityLabel?: string;
  badgeCount?: number;
  isEmergency?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  badgeCount = 0,
  isEmergency,
  onPress,
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <View>
        <AppIcon icon={icon} color={isEmergency ? "danger" : "accentText"} size={22} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="secondaryStrong" color={isEmergency ? "danger" : "text"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gap,
  },
  badge: { top: -6, right: -12 },
});
