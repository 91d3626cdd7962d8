import type { Role } from "../../src/db/schema/memberships.js";

/** Each signs in with an ordinary code, which the dev server prints. */
export const TEST_LOGINS: Record<Role, { email: string; fullName: string }> = {
  admin: { email: "admin@example.com", fullName: "Dana Reyes" },
  security: { email: "security@example.com", fullName: "Omar Haddad" },
  vendor_admin: { email: "vendor@example.com", fullName: "Victor Lang" },
  employee: { email: "employee@example.com", fullName: "Marisol Vega" },
};
