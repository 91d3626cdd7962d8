import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { RollCallSummary } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { ProgressRing } from "../../components/ProgressRing";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { toneColors } from "../../theme/palettes";
import { spacing } from "../../theme/tokens";
import { describeOutcome, formatDuration } from "./rollCallText";

const SECOND_MS = 1000;

export function ProgressCard({ rollCall }: { rollCall: RollCallSummary }): ReactElement {
  const { t } = useTranslation();
  const { label, tone } = describeOutcome(rollCall);
  // The device's clock may be behind the server's.
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - Date.parse(rollCall.startedAt));

  return (
    <Card style={styles.card}>
      <ProgressRing
        completedCount={rollCall.safeCount}
        totalCount={rollCall.entryCount}
        size={80}
        color="success"
      />
      <View style={styles.text}>
        <AppText aria-live="polite" variant="name" color={toneColors[tone].foreground}>
          {label}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t("rollCall.startedBy", { name: rollCall.startedByName })}
        </AppText>
        <Badge icon={Timer1} label={formatDuration(Math.floor(elapsedMs / SECOND_MS))} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, alignItems: "flex-start", gap: spacing.tight },
});
