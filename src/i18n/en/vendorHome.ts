export const vendorHome = {};

export const vendorHomeErrors = {};
