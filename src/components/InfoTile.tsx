import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../hooks/useIsNarrowLayout";
import { useTheme } from "../theme/theme";
import { radius } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

interface InfoTileProps {
  icon: Icon;
  label: string;
  value: string;
  detail?: string;
  /** `input` on a card, `surface` on the screen's background. */
  background?: "input" | "surface";
}

/** One labelled fact in large type, such as a dock or an expiry date. */
export function InfoTile({
  icon,
  label,
  value,
  detail,
  background = "input",
}: InfoTileProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <View style={styles.labelRow}>
        <AppIcon icon={icon} color="textSecondary" size={16} />
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText
        variant="name"
        numberOfLines={2}
        style={isNarrow ? styles.narrowValue : styles.value}
      >
        {value}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 12, borderRadius: radius.control },
  labelRow: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 2 },
  label: { flex: 1 },
  value: { fontSize: 20 },
  narrowValue: { fontSize: 17 },
});
