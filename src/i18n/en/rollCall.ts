export const rollCall = {};

export const rollCallErrors = {};
