import type * as english from "../en/vendorHome";

export const vendorHome: typeof english.vendorHome = {};

export const vendorHomeErrors: typeof english.vendorHomeErrors = {};
