import type { Role } from "../../db/schema/memberships.js";
import type { MailContent } from "../../gateways/mail/MailGateway.js";
import { roles } from "./roles.js";

interface InvitationMailParams {
  email: string;
  role: Role;
  inviterName: string;
  organizationName: string;
  lifetimeDays: number;
}

export const invitations = {
  invitationMail: ({
    email,
    role,
    inviterName,
    organizationName,
    lifetimeDays,
  }: InvitationMailParams): MailContent => ({
    subject: `Join ${organizationName} on Gatewell`,
    text: [
      `${inviterName} invited you to join ${organizationName} on Gatewell as ${roles[role]}.`,
      `Open the Gatewell app, sign in with ${email} and tap Accept. If you already use Gatewell, look under Account. The invitation is valid for ${lifetimeDays} days.`,
      "If you were not expecting it, you can ignore this email.",
    ].join("\n\n"),
  }),
};
