import { ForbiddenError, InvalidFieldError } from "../../errors.js";
import type { Actor } from "./actor.js";
import type { Identity } from "./authenticateToken.js";

/** Combines the user with one membership. `requestedId` is optional when there is only one. */
export function resolveActor(
  { user, memberships }: Identity,
  requestedId: string | undefined,
): Actor {
  if (!requestedId && memberships.length > 1) {
    throw new InvalidFieldError(
      "X-Membership-Id",
      "is required for a user with several memberships",
      "membership_required",
    );
  }
  const membership = requestedId
    ? memberships.find(({ id }) => id === requestedId)
    : memberships[0];
  if (!membership) {
    throw new ForbiddenError(
      "membership_not_found",
      `User ${user.userId} has no matching membership`,
    );
  }

  const { id: membershipId, role, organizationId, locationIds } = membership;
  switch (role) {
    case "admin":
    case "security":
      return { ...user, membershipId, role, facilityId: organizationId, locationIds };
    case "vendor_admin":
      return { ...user, membershipId, role, vendorId: organizationId };
    case "employee":
      return { ...user, membershipId, role, vendorId: organizationId, employeeId: membershipId };
  }
}
