import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Visit } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Portrait } from "../../../components/Portrait";
import { VisitStateBadge } from "../../../components/visits/VisitStateBadge";
import { WrapRow } from "../../../components/WrapRow";
import { radius, spacing } from "../../../theme/tokens";
import { joinDetails } from "../../../utils/text";

const PORTRAIT_SIZE = 104;

export function VisitorCard({ visit }: { visit: Visit }): ReactElement {
  return (
    <Card style={styles.card}>
      <Portrait
        name={visit.employeeName}
        portraitId={visit.portraitId}
        size={PORTRAIT_SIZE}
        style={styles.portrait}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="name">
          {visit.employeeName}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(visit.vendorName, visit.groupName)}
        </AppText>
        <WrapRow style={styles.badges}>
          <VisitStateBadge visit={visit} />
        </WrapRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  portrait: { borderRadius: radius.control },
  text: { flex: 1 },
  badges: { marginTop: spacing.small },
});
