import type { MailMessage } from "../../src/gateways/mail/MailGateway.js";

export class FakeMailGateway {
  messages: MailMessage[] = [];

  async sendMail(message: MailMessage) {
    this.messages.push(message);
  }
}
