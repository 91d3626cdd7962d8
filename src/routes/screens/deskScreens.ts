import type { ScreenDefinitions } from "../ScreenDefinition";

export type DeskParamList = {
  Desk: { visitId?: string } | undefined;
  AccessOverrideEditor: { employeeId?: string; locationId?: string } | undefined;
};

export const deskScreens: Partial<ScreenDefinitions<DeskParamList>> = {};
