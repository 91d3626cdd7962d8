import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AccessChecklist } from "../../../components/visits/AccessChecklist";
import { VisitIdentity } from "../../../components/visits/VisitIdentity";
import { spacing } from "../../../theme/tokens";
import { AlarmFrame } from "./AlarmFrame";
import { OriginBadge } from "./OriginBadge";
import { useVisibleHeight } from "./useVisibleHeight";
import type { VisitCardProps } from "./VisitCardProps";

/** Leaves room for the portrait above the buttons, even with large text on a small phone. */
const MIN_HEIGHT_LIMIT = 380;

/** The checks scroll inside the card when they do not fit, so that its buttons stay in view. */
export function AlarmCard({ visit, actions }: VisitCardProps): ReactElement {
  const maxHeight = Math.max(useVisibleHeight(), MIN_HEIGHT_LIMIT);

  return (
    <AlarmFrame visit={visit} style={{ maxHeight }}>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <VisitIdentity visit={visit}>
          <OriginBadge visit={visit} />
        </VisitIdentity>
        <AccessChecklist visit={visit} />
      </ScrollView>
      <View style={styles.footer}>{actions}</View>
    </AlarmFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.tight, padding: 14, paddingBottom: 0 },
  footer: { padding: 14, paddingTop: spacing.tight },
});
