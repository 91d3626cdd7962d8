import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";

interface IdentityHeaderProps {
  leading: ReactNode;
  name: string;
  detail: string;
  trailing?: ReactNode;
}

/** The first line of a card about a person or an organization. */
export function IdentityHeader({
  leading,
  name,
  detail,
  trailing,
}: IdentityHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText variant={isNarrow ? "button" : "name"} numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  text: { flex: 1 },
});
