import type * as english from "../en/invitations.js";

export const invitations: typeof english.invitations = {};
