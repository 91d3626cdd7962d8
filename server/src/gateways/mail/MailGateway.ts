import type { Readable } from "node:stream";

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Readable;
}

export interface MailContent {
  subject: string;
  text: string;
}

export interface MailMessage extends MailContent {
  to: string;
  html?: string;
  attachments?: MailAttachment[];
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}
