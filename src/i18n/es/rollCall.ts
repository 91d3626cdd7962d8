import type * as english from "../en/rollCall";

export const rollCall: typeof english.rollCall = {};

export const rollCallErrors: typeof english.rollCallErrors = {};
