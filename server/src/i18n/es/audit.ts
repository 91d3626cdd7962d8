import type * as english from "../en/audit.js";

export const audit: typeof english.audit = {};
