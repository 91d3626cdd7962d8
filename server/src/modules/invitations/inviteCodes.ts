import type { QueryExecutor } from "../../db/client.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import { textSchema } from "../../schemas.js";
import { MINUTE_MS } from "../../utils/durations.js";
import type { UserActor } from "../auth/actor.js";
import { consumeRateLimit, type RateLimit, refundRateLimit } from "../auth/rateLimit.js";

const USER_LIMIT: RateLimit = {
  name: "failed_invite_codes_per_user",
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Admits 200 people behind one address, each making 5 attempts. */
const IP_LIMIT: RateLimit = {
  name: "invite_code_attempts_per_ip",
  maxCount: 1000,
  windowMs: 15 * MINUTE_MS,
};

/** A typed code. Case, spaces and hyphens, also typographic ones, are ignored. */
export const inviteCodeSchema = textSchema
  .overwrite((text) => text.replaceAll(/[\s\p{Dash}]/gu, "").toUpperCase())
  .min(1)
  .max(50);

/** Finds the owner of `inviteCode` under the rate limits. Call it outside a transaction. */
export async function resolveInviteCode<Owner>(
  { actor, database, ipAddress }: RequestContext<UserActor>,
  inviteCode: string,
  findOwner: (executor: QueryExecutor, inviteCode: string) => Promise<Owner | undefined>,
): Promise<Owner> {
  // Counted before the lookup and refunded on success, so concurrent guesses cannot pass the limit.
  await consumeRateLimit(database, USER_LIMIT, actor.userId);
  await consumeRateLimit(database, IP_LIMIT, ipAddress);

  const owner = await findOwner(database, inviteCode);
  if (!owner) throw new NotFoundError("inviteCode", inviteCode, "invite_code_not_found");

  await refundRateLimit(database, USER_LIMIT, actor.userId);
  return owner;
}
