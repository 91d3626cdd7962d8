import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import type { Membership } from "../api/generated";
import { MembershipContext } from "../hooks/useMembership";
import { OFFLINE_QUERIES } from "./offlineQueries";
import { ROLE_TABS } from "./roleTabs";
import { TabBar } from "./tabBar/TabBar";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator();

/** The tabs and screens of one role. */
export function RoleNavigator({ membership }: { membership: Membership }): ReactElement {
  const OfflineQueries = OFFLINE_QUERIES[membership.role];

  return (
    <MembershipContext value={membership}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {ROLE_TABS[membership.role].map((tabName) => (
          <Tabs.Screen key={tabName} name={tabName}>
            {() => <TabStack tabName={tabName} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <OfflineQueries />
    </MembershipContext>
  );
}
