import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AccessChecklist } from "../../../components/visits/AccessChecklist";
import { VisitIdentity } from "../../../components/visits/VisitIdentity";
import { spacing } from "../../../theme/tokens";
import { AlarmFrame } from "./AlarmFrame";
import { OriginBadge } from "./OriginBadge";
import type { VisitCardProps } from "./VisitCardProps";

export function AlarmCard({ visit, actions }: VisitCardProps): ReactElement {
  return (
    <AlarmFrame visit={visit}>
      <View style={styles.content}>
        <VisitIdentity visit={visit}>
          <OriginBadge visit={visit} />
        </VisitIdentity>
        <AccessChecklist visit={visit} />
        {actions}
      </View>
    </AlarmFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.tight, padding: 14 },
});
