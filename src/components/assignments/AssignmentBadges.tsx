import type { ReactElement } from "react";
import type { Assignment } from "../../api/generated";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { resourceIcons } from "../resourceIcons";
import { getOtherLocationName } from "./getOtherLocationName";

interface AssignmentBadgesProps {
  assignments: Assignment[];
  /** The visit's location. An assignment anywhere else names its own. */
  locationId?: string;
}

/** One badge for each assigned dock and elevator, to be placed in a WrapRow. */
export function AssignmentBadges({ assignments, locationId }: AssignmentBadgesProps): ReactElement {
  // Keyed by label, so that a resource booked twice in a day has one badge.
  const kindsByLabel = new Map(
    assignments.map((assignment) => [
      joinDetails(assignment.label, getOtherLocationName(assignment, locationId)),
      assignment.kind,
    ]),
  );

  return (
    <>
      {[...kindsByLabel].map(([label, kind]) => (
        <Badge key={label} label={label} icon={resourceIcons[kind]} isIconFilled={false} />
      ))}
    </>
  );
}
