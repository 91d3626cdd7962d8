import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "../../db/client.js";
import { RateLimitError } from "../../errors.js";
import { MINUTE_MS, SECOND_MS } from "../../utils/durations.js";
import { hashSecret } from "../../utils/secrets.js";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one attempt by `key`, across all server processes. Throws RateLimitError past the limit. */
export async function consumeRateLimit(
  database: Database,
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, rateLimit).consume(hashSecret(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(
      "rate_limited",
      `${rateLimit.name} is limited to ${rateLimit.maxCount} per ${rateLimit.windowMs / MINUTE_MS} minutes`,
      { retryAfterMinutes: Math.ceil(rejection.msBeforeNext / MINUTE_MS) },
    );
  }
}

/** Takes back one counted attempt, for a limit that applies to failures only. */
export async function refundRateLimit(
  database: Database,
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, rateLimit).reward(hashSecret(key));
}

function createLimiter(database: Database, rateLimit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxCount,
    duration: rateLimit.windowMs / SECOND_MS,
  });
}
