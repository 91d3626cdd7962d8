import { createContext, useContext } from "react";
import type { Membership } from "../api/generated";

/** Provided by the role navigator, so its screens never see a missing membership. */
export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error("useMembership requires a MembershipContext provider");
  return membership;
}

/** For screens of the roles admin and security. */
export function useFacilityTimezone(): string {
  const { role, timezone } = useMembership();
  if (!timezone) throw new Error(`useFacilityTimezone requires a facility role, received ${role}`);
  return timezone;
}

/** Staff and facility settings are managed only by admins without a location limit. */
export function useIsUnlimitedAdmin(): boolean {
  const { role, locationIds } = useMembership();
  return role === "admin" && locationIds.length === 0;
}
