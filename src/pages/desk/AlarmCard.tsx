import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Portrait } from "../../components/Portrait";
import { AccessChecklist } from "../../components/visits/AccessChecklist";
import { WrapRow } from "../../components/WrapRow";
import { radius, spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { AlarmFrame } from "./AlarmFrame";
import { OriginBadge } from "./OriginBadge";
import type { VisitCardProps } from "./VisitCardProps";

export function AlarmCard({ visit, actions }: VisitCardProps): ReactElement {
  const portraitWidth = useWindowDimensions().width / 3;

  return (
    <AlarmFrame visit={visit}>
      <View style={styles.content}>
        <View style={styles.identity}>
          <Portrait
            name={visit.employeeName}
            portraitId={visit.portraitId}
            size={portraitWidth}
            style={styles.portrait}
          />
          <View style={styles.names}>
            <AppText role="heading" variant="name">
              {visit.employeeName}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {joinDetails(visit.vendorName, visit.groupName)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {visit.locationName}
            </AppText>
            <WrapRow style={styles.badges}>
              <OriginBadge visit={visit} />
            </WrapRow>
          </View>
        </View>
        <AccessChecklist visit={visit} />
        {actions}
      </View>
    </AlarmFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.tight, padding: 14 },
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  portrait: { height: "auto", aspectRatio: 0.9, borderRadius: radius.control },
  names: { flex: 1 },
  badges: { marginTop: spacing.small },
});
