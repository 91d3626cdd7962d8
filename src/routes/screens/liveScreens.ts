import { LiveScreen } from "../../pages/live/LiveScreen";
import { OnSiteSearchScreen } from "../../pages/live/OnSiteSearchScreen";
import { RecentAlarmsScreen } from "../../pages/live/RecentAlarmsScreen";
import { VisitDetailScreen } from "../../pages/live/visitDetail/VisitDetailScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type LiveParamList = {
  Live: undefined;
  OnSiteSearch: undefined;
  RecentAlarms: undefined;
  VisitDetail: { visitId: string };
};

export const liveScreens: ScreenDefinitions<LiveParamList> = {
  Live: { component: LiveScreen, roles: ["admin", "security"], tabBar: "always" },
  OnSiteSearch: { component: OnSiteSearchScreen, roles: ["admin", "security"], tabBar: "wideOnly" },
  RecentAlarms: { component: RecentAlarmsScreen, roles: ["admin"], tabBar: "always" },
  VisitDetail: {
    component: VisitDetailScreen,
    roles: ["admin", "security", "vendor_admin"],
    tabBar: "wideOnly",
  },
};
