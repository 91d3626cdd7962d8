import type * as english from "../en/people";

export const people: typeof english.people = {};

export const peopleErrors: typeof english.peopleErrors = {};
