import type { Icon } from "iconsax-react-nativejs";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import ShieldCross from "iconsax-react-nativejs/dist/esm/ShieldCross";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Readiness } from "../../api/generated";
import { AssignmentTiles } from "../../components/assignments/AssignmentTiles";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { FailureList } from "../../components/readiness/FailureList";
import { spacing } from "../../theme/tokens";
import { formatDate, getToday } from "../../utils/calendarDates";
import {
  describeReadiness,
  getReadinessStatus,
  READINESS_TONES,
  type ReadinessStatus,
} from "../../utils/describeReadiness";
import { joinDetails } from "../../utils/text";
import { CardHeading, HEADING_TILE_SIZE } from "./CardHeading";
import { CheckInButton } from "./CheckInButton";

const STATUS_ICONS: Record<ReadinessStatus, Icon> = {
  cleared: ShieldTick,
  unscheduled: Calendar,
  pending: Clock,
  blocked: ShieldCross,
};

interface ReadinessCardProps {
  readiness: Readiness;
  /** An assignment anywhere else names its location. */
  lastLocationId: string | undefined;
}

export function ReadinessCard({ readiness, lastLocationId }: ReadinessCardProps): ReactElement {
  const { t } = useTranslation();
  const { isCleared, canEnterNow, date, timezone } = readiness;
  const status = getReadinessStatus(readiness);
  // The offline cache can hold an earlier day's result, which must not be presented as today's.
  const isOutdated = date < getToday(timezone);

  return (
    <Card style={styles.card}>
      <CardHeading
        leading={
          <IconTile
            icon={STATUS_ICONS[status]}
            tone={isOutdated ? "neutral" : READINESS_TONES[status]}
            size={HEADING_TILE_SIZE}
          />
        }
        title={
          isOutdated
            ? t("checkIn.readiness.outdated", { date: formatDate(date, "monthDay") })
            : t(`checkIn.readiness.${status}`)
        }
        subtitle={joinDetails(readiness.facilityName, isCleared && describeReadiness(readiness))}
      />
      {isCleared && !canEnterNow && !isOutdated && (
        <Banner tone="warning" message={t("checkIn.home.outsideHours")} />
      )}
      {!isCleared && (
        <View style={styles.failures}>
          <FailureList subject={readiness} isPlain />
        </View>
      )}
      <AssignmentTiles
        assignments={readiness.assignments}
        timezone={timezone}
        locationId={lastLocationId}
      />
      <CheckInButton variant={isCleared ? "primary" : "secondary"} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  failures: { marginVertical: -spacing.small },
});
