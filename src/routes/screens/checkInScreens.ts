import { CheckInScreen } from "../../pages/checkIn/CheckInScreen";
import { ScannerScreen } from "../../pages/checkIn/ScannerScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type CheckInParamList = {
  EmployeeHome: undefined;
  Scanner: undefined;
  CheckIn: { visitId: string };
  VisitHistory: { employeeId?: string } | undefined;
};

export const checkInScreens: Partial<ScreenDefinitions<CheckInParamList>> = {
  Scanner: { component: ScannerScreen, roles: ["employee"], tabBar: "never" },
  CheckIn: { component: CheckInScreen, roles: ["employee"], tabBar: "never" },
};
