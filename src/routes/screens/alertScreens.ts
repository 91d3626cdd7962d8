import { AlertsScreen } from "../../pages/alerts/AlertsScreen";
import { ALL_ROLES, type ScreenDefinitions } from "../ScreenDefinition";

export type AlertParamList = {
  Alerts: undefined;
};

export const alertScreens: ScreenDefinitions<AlertParamList> = {
  Alerts: { component: AlertsScreen, roles: ALL_ROLES, tabBar: "always" },
};
