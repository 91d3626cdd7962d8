import type { ScreenDefinitions } from "../ScreenDefinition";

export type ScheduleParamList = {
  Schedule: undefined;
  AccessWindowEditor: { accessWindowId?: string; vendorId?: string } | undefined;
};

export const scheduleScreens: Partial<ScreenDefinitions<ScheduleParamList>> = {};
