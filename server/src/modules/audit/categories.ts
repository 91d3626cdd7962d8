import { AUDIT_ACTIONS, type AuditAction } from "../../db/schema/auditEvents.js";

export const AUDIT_CATEGORIES = [
  "approvals",
  "visits",
  "documents",
  "vendors",
  "schedule",
  "settings",
  "staff",
  "roll_calls",
  "reports",
] as const;

type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

type ActionPrefix = AuditAction extends `${infer Prefix}.${string}` ? Prefix : never;

const APPROVAL_ACTIONS: AuditAction[] = [
  "vendor.approve",
  "vendor.deny",
  "vendor.suspend",
  "vendor.reinstate",
  "employee.approve",
  "employee.reject",
  "document.approve",
  "document.reject",
];

const CATEGORY_BY_PREFIX: Record<ActionPrefix, AuditCategory> = {
  account: "staff",
  facility: "settings",
  location: "settings",
  resource: "settings",
  invitation: "staff",
  staff: "staff",
  vendor: "vendors",
  group: "vendors",
  employee: "vendors",
  document: "documents",
  access_window: "schedule",
  access_override: "schedule",
  booking: "schedule",
  visit: "visits",
  roll_call: "roll_calls",
  report: "reports",
};

export function getCategory(action: AuditAction): AuditCategory {
  if (APPROVAL_ACTIONS.includes(action)) return "approvals";
  return CATEGORY_BY_PREFIX[action.split(".")[0] as ActionPrefix];
}

export function listCategoryActions(category: AuditCategory): AuditAction[] {
  return AUDIT_ACTIONS.filter((action) => getCategory(action) === category);
}
