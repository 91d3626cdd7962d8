import { CheckInScreen } from "../../pages/checkIn/CheckInScreen";
import { ScannerScreen } from "../../pages/checkIn/ScannerScreen";
import { EmployeeHomeScreen } from "../../pages/employeeHome/EmployeeHomeScreen";
import { VisitHistoryScreen } from "../../pages/employeeHome/VisitHistoryScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type CheckInParamList = {
  EmployeeHome: undefined;
  Scanner: undefined;
  CheckIn: { visitId: string };
  VisitHistory: { employeeId?: string } | undefined;
};

export const checkInScreens: ScreenDefinitions<CheckInParamList> = {
  EmployeeHome: { component: EmployeeHomeScreen, roles: ["employee"], tabBar: "always" },
  Scanner: { component: ScannerScreen, roles: ["employee"], tabBar: "never" },
  CheckIn: { component: CheckInScreen, roles: ["employee"], tabBar: "never" },
  VisitHistory: {
    component: VisitHistoryScreen,
    roles: ["employee", "vendor_admin"],
    tabBar: "always",
  },
};
