import { createTransport, type Transporter } from "nodemailer";
import type { MailGateway, MailMessage } from "./MailGateway.js";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

export class SmtpMailGateway implements MailGateway {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, fromAddress: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
      { from: fromAddress },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transporter.sendMail(message);
  }
}
