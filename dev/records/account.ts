import type { Account, Membership, Role } from "../../src/api/generated";

export function buildMembership(role: Role, values: Partial<Membership> = {}): Membership {
  const organization =
    role === "admin" || role === "security"
      ? {
          organizationId: "facility-1",
          organizationName: "Harbor Tower",
          timezone: "America/New_York",
        }
      : { organizationId: "vendor-1", organizationName: "Brightline Cleaning", timezone: null };
  return { id: `${role}-1`, role, locationIds: [], ...organization, ...values };
}

export function buildAccount(values: Partial<Account> = {}): Account {
  return {
    id: "user-1",
    email: "dana@example.com",
    fullName: "Dana Reyes",
    locale: "en",
    memberships: [],
    invitations: [],
    ...values,
  };
}
