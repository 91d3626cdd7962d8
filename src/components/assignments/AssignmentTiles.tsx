import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Assignment } from "../../api/generated";
import { spacing } from "../../theme/tokens";
import { formatBookingTime } from "../../utils/formatBookingTime";
import { InfoTile } from "../InfoTile";
import { resourceIcons } from "../resourceIcons";
import { getOtherLocationName } from "./getOtherLocationName";

const MIN_TILE_WIDTH = 118;

interface AssignmentTilesProps {
  assignments: Assignment[];
  timezone: string;
  /** The visit's location. An assignment anywhere else names its own. */
  locationId?: string;
  /** `input` on a card, `surface` on the screen's background. */
  background?: "input" | "surface";
}

export function AssignmentTiles({
  assignments,
  timezone,
  locationId,
  background,
}: AssignmentTilesProps): ReactElement | null {
  const { t } = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  if (assignments.length === 0) return null;

  function describeAssignment(assignment: Assignment): string {
    const time = formatBookingTime(assignment, timezone);
    const locationName = getOtherLocationName(assignment, locationId);
    return locationName ? `${time}\n${locationName}` : time;
  }

  return (
    <View style={styles.grid}>
      {assignments.map((assignment) => (
        <View key={assignment.id} style={[styles.cell, { flexBasis }]}>
          <InfoTile
            icon={resourceIcons[assignment.kind]}
            label={t(`resourceKinds.${assignment.kind}`)}
            value={assignment.label}
            detail={describeAssignment(assignment)}
            background={background}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
