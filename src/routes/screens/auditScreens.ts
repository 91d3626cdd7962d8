import type { ScreenDefinitions } from "../ScreenDefinition";

export type AuditParamList = {
  AuditTrail: undefined;
};

export const auditScreens: Partial<ScreenDefinitions<AuditParamList>> = {};
