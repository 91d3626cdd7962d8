import type * as english from "../en/invitations.js";
import { roles } from "./roles.js";

export const invitations: typeof english.invitations = {
  invitationMail: ({ email, role, inviterName, organizationName, lifetimeDays }) => ({
    subject: `Únete a ${organizationName} en Gatewell`,
    text: [
      `${inviterName} te invitó a unirte a ${organizationName} en Gatewell como ${roles[role]}.`,
      `Abre la app de Gatewell, inicia sesión con ${email} y toca Aceptar. Si ya usas Gatewell, búscala en Cuenta. La invitación es válida durante ${lifetimeDays} días.`,
      "Si no la esperabas, puedes ignorar este correo.",
    ].join("\n\n"),
  }),
};
