import type { ScreenDefinitions } from "../ScreenDefinition";

export type LiveParamList = {
  Live: undefined;
  VisitDetail: { visitId: string };
};

export const liveScreens: Partial<ScreenDefinitions<LiveParamList>> = {};
