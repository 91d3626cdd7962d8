import type { RequestContext } from "../../dependencies.js";
import type { UserActor } from "../auth/actor.js";
import type { PushTokenInput } from "./schemas.js";

/** The token is bound to the session, so signing out or expiring removes it. */
export function registerPushToken(
  { actor, pushGateway }: RequestContext<UserActor>,
  { token, platform, modelName = null, osVersion = null }: PushTokenInput,
): Promise<void> {
  const { userId, sessionId } = actor;
  return pushGateway.register(userId, { sessionId, token, platform, modelName, osVersion });
}
