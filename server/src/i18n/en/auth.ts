import type { MailContent } from "../../gateways/mail/MailGateway.js";

export const auth = {
  signInCodeMail: ({ code }: { code: string }): MailContent => ({
    subject: `${code} is your Gatewell sign-in code`,
    text: `Your Gatewell sign-in code is ${code}. It is valid for 10 minutes.\n\nIf you did not ask for it, you can ignore this email.`,
  }),
};
