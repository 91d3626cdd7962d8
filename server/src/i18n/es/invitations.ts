import type { Role } from "../../db/schema/memberships.js";
import type * as english from "../en/invitations.js";

const ROLE_NAMES: Record<Role, string> = {
  admin: "administrador de la instalación",
  security: "oficial de seguridad",
  vendor_admin: "administrador de la empresa",
  employee: "empleado",
};

export const invitations: typeof english.invitations = {
  deletedAccountName: "Cuenta eliminada",
  invitationMail: ({ email, role, inviterName, organizationName, lifetimeDays }) => ({
    subject: `Únete a ${organizationName} en Gatewell`,
    text: [
      `${inviterName} te invitó a unirte a ${organizationName} en Gatewell como ${ROLE_NAMES[role]}.`,
      `Abre la app de Gatewell, inicia sesión con ${email} y toca Aceptar. Si ya usas Gatewell, búscala en Cuenta. La invitación es válida durante ${lifetimeDays} días.`,
      "Si no la esperabas, puedes ignorar este correo.",
    ].join("\n\n"),
  }),
};
