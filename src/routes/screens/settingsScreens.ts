import type { ScreenDefinitions } from "../ScreenDefinition";

export type SettingsParamList = {
  Settings: undefined;
  Staff: undefined;
  InviteVendor: undefined;
  CompanyProfile: undefined;
  JoinFacility: undefined;
};

export const settingsScreens: Partial<ScreenDefinitions<SettingsParamList>> = {};
