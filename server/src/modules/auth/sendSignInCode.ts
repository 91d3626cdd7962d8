import type { Dependencies } from "../../dependencies.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import type { JobType } from "../../jobs/enqueueJobs.js";
import { addMilliseconds, MINUTE_MS } from "../../utils/durations.js";
import { generateSignInCode, hashSecret } from "../../utils/secrets.js";
import { deleteSignInCode, insertSignInCode } from "./queries.js";
import type { SignInCodeRequest } from "./schemas.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Runs before other jobs, and stops retrying after about 10 minutes: a person is waiting. */
export const SEND_SIGN_IN_CODE_JOB: JobType<SignInCodeRequest> = {
  name: "send_sign_in_code",
  priority: -1,
  maxAttempts: 7,
};

/** Generates the code inside the job, so that no job payload stores it in plain text. */
export async function sendSignInCode(
  { database, clock, mailGateway }: Dependencies,
  { email, locale }: SignInCodeRequest,
): Promise<void> {
  const code = generateSignInCode();
  const { id: codeId } = await insertSignInCode(database, {
    email,
    codeHash: hashSecret(code),
    expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MS),
  });

  try {
    await mailGateway.sendMail({ to: email, ...getCatalog(locale).auth.signInCodeMail({ code }) });
  } catch (error) {
    await deleteSignInCode(database, codeId);
    throw error;
  }
}
