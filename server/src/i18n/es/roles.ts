import type { Role } from "../../db/schema/memberships.js";

export const roles: Record<Role, string> = {
  admin: "administrador de la instalación",
  security: "oficial de seguridad",
  vendor_admin: "administrador de la empresa",
  employee: "empleado",
};
