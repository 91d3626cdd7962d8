import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { AuditEvent } from "../../api/generated";
import { fonts, spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { AuditEventIcon } from "./AuditEventIcon";

interface AuditEventRowProps {
  event: AuditEvent;
  /** When and where it happened. */
  caption: string;
}

/** A line of a RowGroup. Unlike a Row's title, the sentence is never truncated. */
export function AuditEventRow({ event, caption }: AuditEventRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AuditEventIcon event={event} />
      <View style={styles.text}>
        <AppText style={styles.sentence}>{event.sentence}</AppText>
        {event.note ? <AppText variant="secondary">{event.note}</AppText> : null}
        <AppText variant="secondary" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.medium, paddingVertical: spacing.medium },
  text: { flex: 1, gap: 2 },
  sentence: { fontFamily: fonts.semiBold },
});
