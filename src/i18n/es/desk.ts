import type * as english from "../en/desk";

export const desk: typeof english.desk = {};

export const deskErrors: typeof english.deskErrors = {};
