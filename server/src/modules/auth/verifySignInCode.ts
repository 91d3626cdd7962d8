import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { InvalidFieldError } from "../../errors.js";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../utils/durations.js";
import { generateSessionToken, hashSecret } from "../../utils/secrets.js";
import { SESSION_IDLE_TIMEOUT_MS } from "./authenticateToken.js";
import {
  deleteSignInCodesByEmail,
  incrementFailedAttempts,
  insertSession,
  lockValidSignInCodes,
  upsertUser,
} from "./queries.js";
import { consumeRateLimit, type RateLimit, refundRateLimit } from "./rateLimit.js";
import type { Session, SignInInput } from "./schemas.js";

const MAX_FAILED_ATTEMPTS = 5;
const EMAIL_LIMIT: RateLimit = { name: "failed_codes_per_email", maxCount: 30, windowMs: DAY_MS };
const IP_LIMIT: RateLimit = {
  name: "code_attempts_per_ip",
  maxCount: 1000,
  windowMs: 15 * MINUTE_MS,
};

export async function verifySignInCode(
  context: RequestContext<null>,
  input: SignInInput,
): Promise<Session> {
  const { database, ipAddress } = context;
  await consumeRateLimit(database, IP_LIMIT, ipAddress);
  // Counted before the check and refunded on success, so concurrent guesses cannot pass the limit.
  await consumeRateLimit(database, EMAIL_LIMIT, input.email);

  // A failure is returned, not thrown, so that the failed attempt is committed.
  const session = await runInTransaction(context, async (unitOfWork) =>
    (await redeemCode(unitOfWork, input)) ? createSession(unitOfWork, input) : null,
  );
  if (!session) throw new InvalidFieldError("code", "is incorrect or expired", "invalid_code");

  await refundRateLimit(database, EMAIL_LIMIT, input.email);
  return session;
}

async function redeemCode(
  { transaction, currentTime }: UnitOfWork,
  { email, code }: SignInInput,
): Promise<boolean> {
  const validCodes = await lockValidSignInCodes(transaction, email, currentTime);
  const isMatch = validCodes.some(({ codeHash }) => codeHash === hashSecret(code));
  const isLastAttempt = validCodes.some(
    ({ failedAttemptCount }) => failedAttemptCount + 1 >= MAX_FAILED_ATTEMPTS,
  );

  if (isMatch || isLastAttempt) await deleteSignInCodesByEmail(transaction, email);
  else await incrementFailedAttempts(transaction, email);
  return isMatch;
}

async function createSession(
  { transaction, currentTime }: UnitOfWork,
  { email, locale }: SignInInput,
): Promise<Session> {
  const user = await upsertUser(transaction, { email, locale, createdAt: currentTime });
  const token = generateSessionToken();
  await insertSession(transaction, {
    userId: user.id,
    tokenHash: hashSecret(token),
    expiresAt: addMilliseconds(currentTime, SESSION_IDLE_TIMEOUT_MS),
  });
  return { token };
}
