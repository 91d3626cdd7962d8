import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { CountBadge } from "../../components/CountBadge";
import { Touchable } from "../../components/Touchable";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { formatUnreadCount } from "../../utils/formatUnreadCount";
import { type TabName, TABS } from "../roleTabs";

export interface TabItem {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

interface TabButtonProps {
  item: TabItem;
  hasLabel?: boolean;
  style: StyleProp<ViewStyle>;
}

export function TabButton({ item, hasLabel = true, style }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { name, isSelected, unreadCount, onPress } = item;
  const label = t(`tabs.${name}`);
  const color = isSelected ? "onFill" : "onFillSecondary";

  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? `${label}, ${formatUnreadCount(unreadCount)}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View>
        <AppIcon icon={TABS[name].icon} color={color} size={22} isFilled={isSelected} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      {hasLabel && (
        <AppText
          variant="tab"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={isNarrow && styles.narrowLabel}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", gap: 3 },
  badge: { top: -6, right: "auto", left: 13 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.4 },
});
