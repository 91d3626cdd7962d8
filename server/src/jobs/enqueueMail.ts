import type { QueryExecutor } from "../db/client.js";
import type { MailMessage } from "../gateways/mail/MailGateway.js";
import { enqueueJobs, type JobType } from "./enqueueJobs.js";

type QueuedMail = Omit<MailMessage, "attachments">;

/** Runs after pushes, so that thousands of invitations cannot delay an alarm. */
export const SEND_MAIL_JOB: JobType<QueuedMail> = { name: "send_mail", priority: 1 };

export function enqueueMail(executor: QueryExecutor, messages: QueuedMail[]): Promise<void> {
  return enqueueJobs(executor, SEND_MAIL_JOB, messages);
}
