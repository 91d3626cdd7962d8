import type * as english from "../en/checkIn";

export const checkIn: typeof english.checkIn = {};

export const checkInErrors: typeof english.checkInErrors = {};
