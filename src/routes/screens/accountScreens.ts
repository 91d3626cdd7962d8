import { AccountScreen } from "../../pages/account/AccountScreen";
import { CreateFacilityScreen } from "../../pages/onboarding/CreateFacilityScreen";
import { CreateVendorScreen } from "../../pages/onboarding/CreateVendorScreen";
import { JoinVendorScreen } from "../../pages/onboarding/JoinVendorScreen";
import { OnboardingScreen } from "../../pages/onboarding/OnboardingScreen";
import { ALL_ROLES, type ScreenDefinitions, type ScreenOptions } from "../ScreenDefinition";

export type AccountParamList = {
  Account: undefined;
  Onboarding: undefined;
  CreateFacility: undefined;
  CreateVendor: undefined;
  JoinVendor: undefined;
};

const ONBOARDING_OPTIONS: ScreenOptions = {
  roles: ALL_ROLES,
  tabBar: "wideOnly",
  isOnboarding: true,
};

export const accountScreens: ScreenDefinitions<AccountParamList> = {
  Account: { component: AccountScreen, roles: ALL_ROLES, tabBar: "always" },
  // The first onboarding screen is the initial screen of a user without a membership.
  Onboarding: { component: OnboardingScreen, ...ONBOARDING_OPTIONS },
  CreateFacility: { component: CreateFacilityScreen, ...ONBOARDING_OPTIONS },
  CreateVendor: { component: CreateVendorScreen, ...ONBOARDING_OPTIONS },
  JoinVendor: { component: JoinVendorScreen, ...ONBOARDING_OPTIONS },
};
