import type { ScreenDefinitions } from "../ScreenDefinition";

export type ReportParamList = {
  Reports: undefined;
};

export const reportScreens: Partial<ScreenDefinitions<ReportParamList>> = {};
