import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Visit } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { AssignmentBadges } from "../../../components/assignments/AssignmentBadges";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Portrait } from "../../../components/Portrait";
import { VisitIdentity } from "../../../components/visits/VisitIdentity";
import { WrapRow } from "../../../components/WrapRow";
import { radius, spacing } from "../../../theme/tokens";
import { joinDetails } from "../../../utils/text";
import { WaitingTime } from "../WaitingTime";
import { OriginBadge } from "./OriginBadge";
import { useVisibleHeight } from "./useVisibleHeight";
import type { VisitCardProps } from "./VisitCardProps";
import { describeLastVisit, describeMatchedHours } from "./visitText";

const MIN_PORTRAIT_HEIGHT = 170;
const MAX_PORTRAIT_HEIGHT = 292;

/** The rest of the card. The portrait shrinks so that Grant stays in view on a small phone. */
const DETAILS_HEIGHT = 274;

export function RequestCard({ visit, actions }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const freeHeight = useVisibleHeight() - DETAILS_HEIGHT * useWindowDimensions().fontScale;
  const portraitHeight = Math.min(MAX_PORTRAIT_HEIGHT, freeHeight);

  return (
    <Card style={styles.card}>
      {portraitHeight >= MIN_PORTRAIT_HEIGHT ? (
        <LargeIdentity visit={visit} portraitHeight={portraitHeight} />
      ) : (
        <VisitIdentity visit={visit}>
          <WaitingTime requestedAt={visit.requestedAt} />
        </VisitIdentity>
      )}
      <WrapRow>
        {visit.credentials.map(({ ownerType, documentType }) => (
          <Badge
            key={ownerType + documentType}
            tone="success"
            label={
              documentType === "general_liability"
                ? t("desk.request.insurance")
                : t(`documentTypes.${documentType}`)
            }
          />
        ))}
        {visit.matchedHours && (
          <Badge tone="success" label={describeMatchedHours(visit.matchedHours)} />
        )}
        <OriginBadge visit={visit} />
        <AssignmentBadges assignments={visit.assignments} locationId={visit.locationId} />
      </WrapRow>
      {actions}
    </Card>
  );
}

interface LargeIdentityProps {
  visit: Visit;
  portraitHeight: number;
}

function LargeIdentity({ visit, portraitHeight }: LargeIdentityProps): ReactElement {
  return (
    <>
      <Portrait
        name={visit.employeeName}
        portraitId={visit.portraitId}
        size={portraitHeight}
        // A frame much wider than it is tall would crop the face.
        style={[styles.portrait, { maxWidth: portraitHeight * 1.3 }]}
      />
      <View style={styles.identity}>
        <View style={styles.names}>
          <AppText role="heading" variant="name">
            {visit.employeeName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(visit.vendorName, visit.groupName)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(visit.locationName, describeLastVisit(visit))}
          </AppText>
        </View>
        <WaitingTime requestedAt={visit.requestedAt} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.medium },
  portrait: { width: "100%", alignSelf: "center", borderRadius: radius.control },
  identity: { flexDirection: "row", alignItems: "baseline", gap: spacing.medium },
  names: { flex: 1 },
});
