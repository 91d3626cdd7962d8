import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from "@react-navigation/native";
import { Platform } from "react-native";
import { TABS } from "./roleTabs";
import { appScreens } from "./screens";

/** `LocationDetail` becomes `location-detail`. */
function buildPath(screenName: string): string {
  return screenName.replace(/([a-z])([A-Z])/g, "$1-$2").toLowerCase();
}

function buildPaths(screenNames: string[]): Record<string, string> {
  return Object.fromEntries(screenNames.map((name) => [name, buildPath(name)]));
}

const screenPaths = buildPaths(appScreens.map(({ name }) => name));
const onboardingScreenNames = appScreens
  .filter((screen) => screen.isOnboarding)
  .map(({ name }) => name);

const tabConfigs = Object.entries(TABS).map(([tabName, { rootScreen }]) => [
  tabName,
  {
    path: buildPath(rootScreen),
    initialRouteName: rootScreen,
    screens: { ...screenPaths, [rootScreen]: "" },
  },
]);

/** Gives each screen a browser URL, such as `/settings/location-detail?locationId=…`. */
export const linking: LinkingOptions<{ Workspace: NavigatorScreenParams<ParamListBase> }> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    screens: {
      ...buildPaths(["SignIn", "VerifyCode", ...onboardingScreenNames]),
      Workspace: { screens: Object.fromEntries(tabConfigs) },
    },
  },
};
