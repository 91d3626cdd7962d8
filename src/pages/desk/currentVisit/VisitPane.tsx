import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Proximity, Visit } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { AssignmentTiles } from "../../../components/assignments/AssignmentTiles";
import { Card } from "../../../components/Card";
import { Portrait } from "../../../components/Portrait";
import { StatusRow } from "../../../components/StatusRow";
import { AccessChecklist } from "../../../components/visits/AccessChecklist";
import type { Tone } from "../../../theme/palettes";
import { radius, spacing } from "../../../theme/tokens";
import { formatTime } from "../../../utils/instants";
import { joinDetails } from "../../../utils/text";
import { AlarmFrame } from "./AlarmFrame";
import type { VisitCardProps } from "./VisitCardProps";
import { describeLastVisit } from "./visitText";

const PANE_PADDING = 24;
const PORTRAIT_WIDTH = 300;

const PROXIMITY_TONES: Record<Proximity, Tone> = {
  inside: "success",
  outside: "danger",
  unknown: "neutral",
};

/** The wide layout's card, for a request or an alarm. Its actions stay at the bottom. */
export function VisitPane({ visit, actions }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const isAlarm = visit.state === "alarm";

  const content = (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.columns}>
          <Portrait
            name={visit.employeeName}
            portraitId={visit.portraitId}
            size={PORTRAIT_WIDTH}
            style={styles.portrait}
          />
          <View style={styles.details}>
            <AppText role="heading" variant="title" style={styles.name}>
              {visit.employeeName}
            </AppText>
            <View style={styles.subtitles}>
              <AppText color="textSecondary">
                {joinDetails(visit.vendorName, visit.groupName)}
              </AppText>
              <AppText color="textSecondary">{describeLastVisit(visit)}</AppText>
            </View>
            <AccessChecklist visit={visit}>
              <OriginRow visit={visit} />
            </AccessChecklist>
          </View>
        </View>
        <AssignmentTiles
          assignments={visit.assignments}
          timezone={visit.timezone}
          locationId={visit.locationId}
        />
      </ScrollView>
      <View style={styles.footer}>
        {!isAlarm && (
          <AppText variant="rowTitle" isCentered>
            {t("desk.request.question")}
          </AppText>
        )}
        {actions}
      </View>
    </>
  );

  return isAlarm ? (
    <AlarmFrame visit={visit} style={styles.pane}>
      {content}
    </AlarmFrame>
  ) : (
    <Card style={styles.pane}>{content}</Card>
  );
}

function OriginRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { proximity, locationName, requestedAt, timezone } = visit;

  return visit.isCheckInByName ? (
    <StatusRow
      tone="neutral"
      title={t("desk.request.byName")}
      subtitle={joinDetails(locationName, t("desk.request.manualCheckOut"))}
    />
  ) : (
    <StatusRow
      tone={PROXIMITY_TONES[proximity]}
      title={t(`access.proximity.${proximity}`)}
      subtitle={joinDetails(
        locationName,
        t("desk.request.scannedAt", { time: formatTime(requestedAt, timezone) }),
      )}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 0, padding: 0, borderRadius: radius.sheet },
  content: { gap: PANE_PADDING, padding: PANE_PADDING },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: PANE_PADDING },
  portrait: { flexGrow: 1, flexShrink: 1, maxWidth: 420, height: 420, borderRadius: radius.card },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  name: { fontSize: 34, lineHeight: 40 },
  subtitles: { gap: 2, marginVertical: spacing.small },
  footer: { gap: spacing.medium, padding: PANE_PADDING, paddingTop: spacing.small },
});
