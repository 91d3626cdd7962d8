import { buffer } from "node:stream/consumers";
import type { MailGateway, MailMessage } from "../src/gateways/mail/MailGateway.js";

/** Prints each message, sign-in codes included, instead of sending it. */
export class ConsoleMailGateway implements MailGateway {
  async sendMail({ to, subject, text, attachments = [] }: MailMessage): Promise<void> {
    const lines = [`Mail to ${to}: ${subject}`, text];
    for (const { filename, content } of attachments) {
      lines.push(`Attachment: ${filename} (${(await buffer(content)).length} bytes)`);
    }
    console.log(`\n${lines.join("\n")}\n`);
  }
}
