import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColors } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { toneIcons } from "./toneIcons";

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string | null;
  icon?: Icon;
  action?: ButtonAction;
}

export function Banner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <AppIcon icon={icon} color={foreground} size={26} isFilled />
      <View style={styles.content}>
        {title ? (
          <AppText variant="rowTitle" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {action && <Button {...action} isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    padding: spacing.card,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: 6 },
});
