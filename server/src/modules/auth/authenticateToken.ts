import type { Dependencies } from "../../dependencies.js";
import { UnauthenticatedError } from "../../errors.js";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../utils/durations.js";
import { hashSecret } from "../../utils/secrets.js";
import type { UserActor } from "./actor.js";
import { findActiveSession, type MembershipSummary, updateSessionExpiry } from "./queries.js";

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** Limits expiry updates to one an hour, so that most requests write nothing. */
const MIN_EXTENSION_MS = HOUR_MS;

export interface Identity {
  user: UserActor;
  memberships: MembershipSummary[];
}

export async function authenticateToken(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  token: string | undefined,
): Promise<Identity> {
  const currentTime = clock.getCurrentTime();
  const session = token && (await findActiveSession(database, hashSecret(token), currentTime));
  if (!session) {
    throw new UnauthenticatedError(
      "unauthenticated",
      "Bearer token is missing, expired or revoked",
    );
  }

  const { expiresAt, memberships, ...user } = session;
  const extendedExpiresAt = addMilliseconds(currentTime, SESSION_IDLE_TIMEOUT_MS);
  if (extendedExpiresAt.getTime() - expiresAt.getTime() >= MIN_EXTENSION_MS) {
    await updateSessionExpiry(database, user.sessionId, extendedExpiresAt);
  }
  return { user, memberships };
}
