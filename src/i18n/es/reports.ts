import type * as english from "../en/reports";

export const reports: typeof english.reports = {};

export const reportsErrors: typeof english.reportsErrors = {};
