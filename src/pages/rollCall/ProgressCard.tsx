import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import type { RollCallSummary } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { toneColors } from "../../theme/palettes";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { describeOutcome, formatDuration } from "./rollCallText";

const SECOND_MS = 1000;
const BAR_HEIGHT = 12;

export function ProgressCard({ rollCall }: { rollCall: RollCallSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { safeCount, entryCount, startedAt, startedByName } = rollCall;
  const { label, tone } = describeOutcome(rollCall);
  // The device's clock may be behind the server's.
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - Date.parse(startedAt));

  return (
    <Card style={styles.card}>
      <AppText aria-live="polite" variant="name" color={toneColors[tone].foreground}>
        {label}
      </AppText>
      <Bar
        progress={entryCount > 0 ? safeCount / entryCount : 0}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.success}
        unfilledColor={colors.border}
      />
      <View style={styles.details}>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.name}>
          {t("rollCall.startedBy", { name: startedByName })}
        </AppText>
        <Badge icon={Timer1} label={formatDuration(Math.floor(elapsedMs / SECOND_MS))} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  name: { flex: 1 },
});
