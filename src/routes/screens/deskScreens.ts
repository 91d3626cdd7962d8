import { AccessOverrideEditorScreen } from "../../pages/desk/accessOverrides/AccessOverrideEditorScreen";
import { CheckInByNameScreen } from "../../pages/desk/checkInByName/CheckInByNameScreen";
import { DeskScreen } from "../../pages/desk/DeskScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type DeskParamList = {
  Desk: { visitId?: string } | undefined;
  CheckInByName: undefined;
  AccessOverrideEditor: { employeeId?: string; locationId?: string } | undefined;
};

export const deskScreens: ScreenDefinitions<DeskParamList> = {
  Desk: { component: DeskScreen, roles: ["admin", "security"], tabBar: "always" },
  CheckInByName: {
    component: CheckInByNameScreen,
    roles: ["admin", "security"],
    tabBar: "wideOnly",
  },
  AccessOverrideEditor: {
    component: AccessOverrideEditorScreen,
    roles: ["admin"],
    tabBar: "wideOnly",
  },
};
