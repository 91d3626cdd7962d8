import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { spacing } from "../../theme/tokens";

export const HEADING_TILE_SIZE = 48;

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

export function CardHeading({ leading, title, subtitle }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="name">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  text: { flex: 1 },
});
