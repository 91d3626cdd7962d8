import type { Assignment } from "../../api/generated";

/** The name of the assignment's location, unless that location is `locationId`. */
export function getOtherLocationName(
  assignment: Assignment,
  locationId: string | undefined,
): string | undefined {
  return assignment.locationId === locationId ? undefined : assignment.locationName;
}
