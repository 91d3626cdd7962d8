import { RollCallHistoryScreen } from "../../pages/rollCall/RollCallHistoryScreen";
import { RollCallScreen } from "../../pages/rollCall/RollCallScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type RollCallParamList = {
  RollCall: { rollCallId: string };
  RollCallHistory: undefined;
};

export const rollCallScreens: ScreenDefinitions<RollCallParamList> = {
  RollCall: { component: RollCallScreen, roles: ["admin", "security"], tabBar: "wideOnly" },
  RollCallHistory: {
    component: RollCallHistoryScreen,
    roles: ["admin", "security"],
    tabBar: "always",
  },
};
