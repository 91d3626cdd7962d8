import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useUnreadCount } from "../../hooks/useUnreadCount";
import type { TabName } from "../roleTabs";
import { appScreens } from "../screens";
import { FloatingTabBar } from "./FloatingTabBar";
import { getTabBarLayout } from "./tabBarLayout";
import type { TabItem } from "./TabButton";
import { TabRail } from "./TabRail";

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const isWideLayout = useIsWideLayout();
  const unreadCount = useUnreadCount();

  const focusedTab = state.routes[state.index];
  const focusedScreenName = focusedTab && getFocusedRouteNameFromRoute(focusedTab);
  const focusedScreen = appScreens.find(({ name }) => name === focusedScreenName);
  const layout = getTabBarLayout(focusedScreen?.tabBar ?? "always", isWideLayout);
  if (layout === "hidden") return null;

  const items = state.routes.map((route): TabItem => ({
    name: route.name as TabName,
    isSelected: route === focusedTab,
    unreadCount: route.name === "AlertsTab" ? unreadCount : 0,
    onPress: () => {
      // The focused tab's stack handles this event by returning to its first screen.
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (route !== focusedTab) navigation.navigate(route.name);
    },
  }));

  return layout === "rail" ? <TabRail items={items} /> : <FloatingTabBar items={items} />;
}
