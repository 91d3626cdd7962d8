import type * as english from "../en/audit";

export const audit: typeof english.audit = {};

export const auditErrors: typeof english.auditErrors = {};
