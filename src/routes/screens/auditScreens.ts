import { AuditTrailScreen } from "../../pages/audit/AuditTrailScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type AuditParamList = {
  AuditTrail: undefined;
};

export const auditScreens: ScreenDefinitions<AuditParamList> = {
  AuditTrail: { component: AuditTrailScreen, roles: ["admin"], tabBar: "always" },
};
