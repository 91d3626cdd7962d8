import type { Role } from "../../db/schema/memberships.js";

export const roles: Record<Role, string> = {
  admin: "a facility admin",
  security: "a security officer",
  vendor_admin: "a company admin",
  employee: "an employee",
};
