import { CrewSubmissionScreen } from "../../pages/people/crew/CrewSubmissionScreen";
import { EmployeeDetailScreen } from "../../pages/people/employee/EmployeeDetailScreen";
import { EmployeeEditorScreen } from "../../pages/people/employee/EmployeeEditorScreen";
import { EmployeeProfileScreen } from "../../pages/people/employee/EmployeeProfileScreen";
import { GroupsScreen } from "../../pages/people/groups/GroupsScreen";
import { EmployeeImportScreen } from "../../pages/people/import/EmployeeImportScreen";
import { PeopleScreen } from "../../pages/people/PeopleScreen";
import { ReadinessScreen } from "../../pages/vendorHome/readiness/ReadinessScreen";
import { VendorHomeScreen } from "../../pages/vendorHome/VendorHomeScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type PeopleParamList = {
  VendorHome: undefined;
  Readiness: { facilityId: string };
  People: undefined;
  EmployeeDetail: { employeeId: string };
  EmployeeEditor: { employeeId?: string } | undefined;
  EmployeeImport: undefined;
  CrewSubmission: { facilityId?: string } | undefined;
  Groups: undefined;
  EmployeeProfile: undefined;
};

export const peopleScreens: ScreenDefinitions<PeopleParamList> = {
  VendorHome: { component: VendorHomeScreen, roles: ["vendor_admin"], tabBar: "always" },
  Readiness: { component: ReadinessScreen, roles: ["vendor_admin"], tabBar: "always" },
  People: { component: PeopleScreen, roles: ["vendor_admin"], tabBar: "always" },
  EmployeeDetail: { component: EmployeeDetailScreen, roles: ["vendor_admin"], tabBar: "always" },
  EmployeeEditor: { component: EmployeeEditorScreen, roles: ["vendor_admin"], tabBar: "wideOnly" },
  EmployeeImport: { component: EmployeeImportScreen, roles: ["vendor_admin"], tabBar: "wideOnly" },
  CrewSubmission: { component: CrewSubmissionScreen, roles: ["vendor_admin"], tabBar: "wideOnly" },
  Groups: { component: GroupsScreen, roles: ["vendor_admin"], tabBar: "always" },
  EmployeeProfile: { component: EmployeeProfileScreen, roles: ["employee"], tabBar: "always" },
};
