import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Logo } from "../../components/Logo";
import { useTheme } from "../../theme/theme";
import { radius, sizes, spacing } from "../../theme/tokens";
import { TabButton, type TabItem } from "./TabButton";

/** The tab bar of a tablet or desktop window. */
export function TabRail({ items }: { items: TabItem[] }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();

  return (
    <View style={[styles.rail, { top, bottom, left, backgroundColor: colors.tabBar }]}>
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <Logo size={46} />
        <View role="tablist" style={styles.tabs}>
          {items.map((item) => (
            <TabButton
              key={item.name}
              item={item}
              style={[styles.button, item.isSelected && { backgroundColor: colors.fillHighlight }]}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: "absolute",
    width: sizes.rail,
    margin: spacing.card,
    borderRadius: radius.sheet,
  },
  content: { alignItems: "center", gap: spacing.gutter, paddingVertical: 18 },
  tabs: { gap: spacing.gap },
  button: { width: 74, height: sizes.tabBar, borderRadius: 20 },
});
