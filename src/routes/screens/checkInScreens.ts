import type { ScreenDefinitions } from "../ScreenDefinition";

export type CheckInParamList = {
  EmployeeHome: undefined;
  CheckIn: { visitId: string };
  VisitHistory: { employeeId?: string } | undefined;
};

export const checkInScreens: Partial<ScreenDefinitions<CheckInParamList>> = {};
