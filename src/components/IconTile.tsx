import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColors } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { radius, sizes } from "../theme/tokens";
import { AppIcon } from "./AppIcon";

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = "accent",
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const borderRadius = (radius.iconTile * size) / sizes.iconTile;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <AppIcon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
