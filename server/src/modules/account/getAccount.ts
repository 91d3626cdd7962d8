import type { RequestContext } from "../../dependencies.js";
import type { UserActor } from "../auth/actor.js";
import { selectMemberships, selectPendingInvitations } from "./queries.js";
import type { Account } from "./schemas.js";

export async function getAccount({
  actor,
  database,
  clock,
}: RequestContext<UserActor>): Promise<Account> {
  const { userId, email, fullName, locale } = actor;
  const [memberships, invitations] = await Promise.all([
    selectMemberships(database, userId),
    selectPendingInvitations(database, email, clock.getCurrentTime()),
  ]);
  return { id: userId, email, fullName, locale, memberships, invitations };
}
