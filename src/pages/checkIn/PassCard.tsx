import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { Visit } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { AssignmentTiles } from "../../components/assignments/AssignmentTiles";
import { CheckOutModeLine } from "../../components/autoCheckOut/CheckOutModeLine";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Portrait } from "../../components/Portrait";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { formatTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

const MAX_PORTRAIT_SIZE = 148;

export function PassCard({ visit }: { visit: Visit }): ReactElement {
  const { colors } = useTheme();
  const portraitSize = Math.min(useWindowDimensions().height * 0.18, MAX_PORTRAIT_SIZE);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Portrait
          name={visit.employeeName}
          portraitId={visit.portraitId}
          size={portraitSize}
          style={{ borderRadius: portraitSize / 4 }}
        />
        <View>
          <AppText variant="name" isCentered>
            {visit.employeeName}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {visit.vendorName}
          </AppText>
        </View>
        <RunningClock timezone={visit.timezone} />
      </View>
      <Svg aria-hidden width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray={5} />
      </Svg>
      <AssignmentTiles
        assignments={visit.assignments}
        timezone={visit.timezone}
        locationId={visit.locationId}
      />
      <CheckOutModeLine />
    </Card>
  );
}

/** Shows seconds, so that a screenshot of the pass can be told from the pass itself. */
function RunningClock({ timezone }: { timezone: string }): ReactElement {
  const currentTime = useCurrentTime(1000);
  const date = formatDate(getLocalDate(currentTime, timezone), "weekdayMonthDay");
  const time = formatTime(currentTime, timezone, { second: "2-digit" });

  return <Badge tone="success" icon={Clock} label={joinDetails(date, time)} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 22, borderRadius: radius.sheet },
  identity: { alignItems: "center", gap: spacing.small },
});
