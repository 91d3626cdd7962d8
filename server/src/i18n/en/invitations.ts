import type { Role } from "../../db/schema/memberships.js";
import type { MailContent } from "../../gateways/mail/MailGateway.js";

interface InvitationMailParams {
  email: string;
  role: Role;
  inviterName: string;
  organizationName: string;
  lifetimeDays: number;
}

const ROLE_NAMES: Record<Role, string> = {
  admin: "a facility admin",
  security: "a security officer",
  vendor_admin: "a company admin",
  employee: "an employee",
};

export const invitations = {
  /** Replaces the address of a deleted account in invitation events and other history. */
  deletedAccountName: "Deleted account",
  invitationMail: ({
    email,
    role,
    inviterName,
    organizationName,
    lifetimeDays,
  }: InvitationMailParams): MailContent => ({
    subject: `Join ${organizationName} on Gatewell`,
    text: [
      `${inviterName} invited you to join ${organizationName} on Gatewell as ${ROLE_NAMES[role]}.`,
      `Open the Gatewell app, sign in with ${email} and tap Accept. If you already use Gatewell, look under Account. The invitation is valid for ${lifetimeDays} days.`,
      "If you were not expecting it, you can ignore this email.",
    ].join("\n\n"),
  }),
};
