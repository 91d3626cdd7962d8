import { array, object } from "yup";
import type { FacilityRole, StaffMember, UpdateStaffMemberApiArg } from "../../api/generated";
import { i18n } from "../../i18n/i18n";

export interface StaffAccessValues {
  role: FacilityRole;
  hasAllLocations: boolean;
  locationIds: string[];
}

/** An empty `locationIds` means every location, so a limit must name at least one. */
export const staffAccessSchema = object({
  locationIds: array().when("hasAllLocations", {
    is: false,
    then: (schema) => schema.min(1, () => i18n.t("settings.staff.locationsRequired")),
  }),
});

export function buildAccessValues(member?: StaffMember): StaffAccessValues {
  const locationIds = member?.locationIds ?? [];
  return {
    role: member?.role === "admin" ? "admin" : "security",
    hasAllLocations: locationIds.length === 0,
    locationIds,
  };
}

export function buildAccessBody({
  role,
  hasAllLocations,
  locationIds,
}: StaffAccessValues): Required<UpdateStaffMemberApiArg["body"]> {
  return { role, locationIds: hasAllLocations ? [] : locationIds };
}
