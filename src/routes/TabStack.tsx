import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { NavigationInsetsContext } from "../components/screen/navigationInsets";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { useMembership } from "../hooks/useMembership";
import { type TabName, TABS } from "./roleTabs";
import { appScreens } from "./screens";
import { getTabBarLayout, TAB_BAR_INSETS } from "./tabBar/tabBarLayout";

const Stack = createNativeStackNavigator();

/** Every tab holds all screens of the role, so any screen can open any other without leaving its tab. */
export function TabStack({ tabName }: { tabName: TabName }): ReactElement {
  const { role } = useMembership();
  const isWideLayout = useIsWideLayout();
  // A browser would otherwise let the keyboard focus move into an inactive tab.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const roleScreens = appScreens.filter(({ roles }) => roles.includes(role));
  const rootScreen = roleScreens.find(({ name }) => name === TABS[tabName].rootScreen);

  return (
    <View style={isHidden ? styles.hidden : styles.visible}>
      <Stack.Navigator initialRouteName={rootScreen?.name} screenOptions={{ headerShown: false }}>
        {roleScreens.map(({ name, component, tabBar }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={({ children }) => (
              <NavigationInsetsContext
                value={TAB_BAR_INSETS[getTabBarLayout(tabBar, isWideLayout)]}
              >
                {children}
              </NavigationInsetsContext>
            )}
          />
        ))}
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
