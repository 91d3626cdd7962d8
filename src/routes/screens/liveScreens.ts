import { LiveScreen } from "../../pages/live/LiveScreen";
import { RecentAlarmsScreen } from "../../pages/live/RecentAlarmsScreen";
import { VisitDetailScreen } from "../../pages/live/visitDetail/VisitDetailScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type LiveParamList = {
  Live: undefined;
  RecentAlarms: undefined;
  VisitDetail: { visitId: string };
};

export const liveScreens: ScreenDefinitions<LiveParamList> = {
  Live: { component: LiveScreen, roles: ["admin", "security"], tabBar: "always" },
  RecentAlarms: { component: RecentAlarmsScreen, roles: ["admin"], tabBar: "always" },
  VisitDetail: {
    component: VisitDetailScreen,
    roles: ["admin", "security", "vendor_admin"],
    tabBar: "wideOnly",
  },
};
