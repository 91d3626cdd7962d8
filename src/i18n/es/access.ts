import type * as english from "../en/access";

export const access: typeof english.access = {};

export const accessErrors: typeof english.accessErrors = {};
