export const access = {};

export const accessErrors = {};
