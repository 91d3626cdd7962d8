import type * as english from "../en/approvals.js";

export const approvalNotifications: typeof english.approvalNotifications = {};
