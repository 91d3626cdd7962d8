import type * as english from "../en/live";

export const live: typeof english.live = {};

export const liveErrors: typeof english.liveErrors = {};
