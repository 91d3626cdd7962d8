import type * as english from "../en/reports.js";

export const reports: typeof english.reports = {};
