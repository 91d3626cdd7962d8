import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Visit } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Row";
import { VisitStateBadge } from "../../components/visits/VisitStateBadge";
import { WrapRow } from "../../components/WrapRow";
import { useOpenSubject } from "../../hooks/useOpenSubject";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { formatTime, formatTimeRange } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

interface VisitRowProps {
  visit: Visit;
  /** For a list that spans several employees. */
  hasEmployeeName?: boolean;
}

export function VisitRow({ visit, hasEmployeeName }: VisitRowProps): ReactElement {
  const openSubject = useOpenSubject();
  const { requestedAt, decidedAt, checkOutAt, timezone } = visit;
  const time =
    decidedAt && checkOutAt
      ? formatTimeRange(decidedAt, checkOutAt, timezone)
      : formatTime(requestedAt, timezone);

  return (
    <Row
      leading={<DateTile date={getLocalDate(requestedAt, timezone)} />}
      title={hasEmployeeName ? visit.employeeName : visit.facilityName}
      subtitle={joinDetails(hasEmployeeName ? visit.facilityName : visit.locationName, time)}
      onPress={() => openSubject({ subjectType: "visit", subjectId: visit.id })}
    >
      {visit.state !== "checked_out" && (
        <WrapRow>
          <VisitStateBadge visit={visit} />
        </WrapRow>
      )}
    </Row>
  );
}

function DateTile({ date }: { date: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.input }]}>
      <AppText variant="tab" color="accentText" maxFontSizeMultiplier={1.4}>
        {formatDate(date, "weekday")}
      </AppText>
      <AppText variant="button" maxFontSizeMultiplier={1.4}>
        {formatDate(date, "day")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    alignItems: "center",
    padding: spacing.tight,
    borderRadius: radius.iconTile,
  },
});
