import { CompanyEditorScreen } from "../../pages/company/CompanyEditorScreen";
import { CompanyProfileScreen } from "../../pages/company/CompanyProfileScreen";
import { JoinFacilityScreen } from "../../pages/company/JoinFacilityScreen";
import { DocumentRulesScreen } from "../../pages/settings/DocumentRulesScreen";
import { FacilityEditorScreen } from "../../pages/settings/FacilityEditorScreen";
import { InviteVendorScreen } from "../../pages/settings/InviteVendorScreen";
import { SettingsScreen } from "../../pages/settings/SettingsScreen";
import { InviteStaffScreen } from "../../pages/staff/InviteStaffScreen";
import { StaffEditorScreen } from "../../pages/staff/StaffEditorScreen";
import { StaffScreen } from "../../pages/staff/StaffScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type SettingsParamList = {
  Settings: undefined;
  FacilityEditor: undefined;
  DocumentRules: undefined;
  InviteVendor: undefined;
  Staff: undefined;
  InviteStaff: undefined;
  StaffEditor: { membershipId: string };
  CompanyProfile: undefined;
  CompanyEditor: undefined;
  JoinFacility: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen, roles: ["admin"], tabBar: "always" },
  FacilityEditor: { component: FacilityEditorScreen, roles: ["admin"], tabBar: "wideOnly" },
  DocumentRules: { component: DocumentRulesScreen, roles: ["admin"], tabBar: "wideOnly" },
  InviteVendor: { component: InviteVendorScreen, roles: ["admin"], tabBar: "always" },
  Staff: { component: StaffScreen, roles: ["admin", "vendor_admin"], tabBar: "always" },
  InviteStaff: {
    component: InviteStaffScreen,
    roles: ["admin", "vendor_admin"],
    tabBar: "wideOnly",
  },
  StaffEditor: { component: StaffEditorScreen, roles: ["admin"], tabBar: "wideOnly" },
  CompanyProfile: { component: CompanyProfileScreen, roles: ["vendor_admin"], tabBar: "always" },
  CompanyEditor: { component: CompanyEditorScreen, roles: ["vendor_admin"], tabBar: "wideOnly" },
  JoinFacility: { component: JoinFacilityScreen, roles: ["vendor_admin"], tabBar: "wideOnly" },
};
