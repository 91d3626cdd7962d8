import type { ScreenDefinitions } from "../ScreenDefinition";

export type AccountParamList = {
  Account: undefined;
  Onboarding: undefined;
};

export const accountScreens: Partial<ScreenDefinitions<AccountParamList>> = {};
