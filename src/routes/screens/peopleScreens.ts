import type { ScreenDefinitions } from "../ScreenDefinition";

export type PeopleParamList = {
  VendorHome: undefined;
  People: undefined;
  EmployeeDetail: { employeeId: string };
  EmployeeProfile: undefined;
};

export const peopleScreens: Partial<ScreenDefinitions<PeopleParamList>> = {};
