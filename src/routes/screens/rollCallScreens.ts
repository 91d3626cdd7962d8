import type { ScreenDefinitions } from "../ScreenDefinition";

export type RollCallParamList = {
  RollCall: { rollCallId: string };
};

export const rollCallScreens: Partial<ScreenDefinitions<RollCallParamList>> = {};
