import type { RequestContext } from "../../dependencies.js";
import { enqueueJobs } from "../../jobs/enqueueJobs.js";
import { MINUTE_MS } from "../../utils/durations.js";
import { consumeRateLimit, type RateLimit } from "./rateLimit.js";
import type { SignInCodeRequest } from "./schemas.js";
import { SEND_SIGN_IN_CODE_JOB } from "./sendSignInCode.js";

const EMAIL_LIMIT: RateLimit = {
  name: "code_requests_per_email",
  maxCount: 5,
  windowMs: 15 * MINUTE_MS,
};

/** Admits 200 people behind one address, each making the 5 requests of EMAIL_LIMIT. */
const IP_LIMIT: RateLimit = {
  name: "code_requests_per_ip",
  maxCount: 1000,
  windowMs: 15 * MINUTE_MS,
};

export async function requestSignInCode(
  { database, ipAddress }: RequestContext<null>,
  input: SignInCodeRequest,
): Promise<void> {
  await consumeRateLimit(database, IP_LIMIT, ipAddress);
  await consumeRateLimit(database, EMAIL_LIMIT, input.email);
  await enqueueJobs(database, SEND_SIGN_IN_CODE_JOB, [input]);
}
