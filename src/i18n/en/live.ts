export const live = {};

export const liveErrors = {};
