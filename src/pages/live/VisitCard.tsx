import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { OnSiteVisit, Visit } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Portrait } from "../../components/Portrait";
import { Touchable } from "../../components/Touchable";
import { WrapRow } from "../../components/WrapRow";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { radius, spacing } from "../../theme/tokens";
import { formatRecentTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

const PORTRAIT_SIZE = 52;

interface VisitCardProps {
  visit: Visit | OnSiteVisit;
  /** The instant shown beside the name. */
  time: string;
  badges?: ReactNode;
}

/** A visit in a list. It opens the visit's detail. */
export function VisitCard({ visit, time, badges }: VisitCardProps): ReactElement {
  const navigation = useNavigation();
  const timezone = useFacilityTimezone();

  return (
    <Touchable onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}>
      <Card style={styles.card}>
        <Portrait name={visit.employeeName} portraitId={visit.portraitId} size={PORTRAIT_SIZE} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.content}>
              {visit.employeeName}
            </AppText>
            <AppText variant="secondary" color="textSecondary" style={styles.time}>
              {formatRecentTime(time, timezone)}
            </AppText>
          </View>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinDetails(visit.vendorName, visit.locationName)}
          </AppText>
          {badges ? <WrapRow style={styles.badges}>{badges}</WrapRow> : null}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.small },
  time: { maxWidth: "50%", textAlign: "right" },
  badges: { marginTop: 6 },
});
