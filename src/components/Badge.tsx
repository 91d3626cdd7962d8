import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColors } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { toneIcons } from "./toneIcons";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  isIconFilled?: boolean;
}

export function Badge({
  label,
  tone = "neutral",
  icon = toneIcons[tone],
  isIconFilled = true,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppIcon icon={icon} color={foreground} size={13} isFilled={isIconFilled} />
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tight,
    paddingHorizontal: 9,
    paddingVertical: spacing.tight,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
