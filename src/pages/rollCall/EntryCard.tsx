import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Portrait } from "../../components/Portrait";
import type { MarkedEntry } from "../../components/rollCall/useMarkedEntries";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";

interface EntryCardProps {
  entry: MarkedEntry;
  onUndo: () => void;
}

/** Its height is the same in every state, so a mark never moves the rows below it. */
export function EntryCard({ entry, onUndo }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { employeeName, locationName, markedByName, isSafe, isQueued } = entry;
  const detail =
    isSafe && markedByName ? t("rollCall.active.markedBy", { name: markedByName }) : locationName;
  const buttonLabel = isSafe ? t("rollCall.safe") : t("rollCall.active.markSafe");

  return (
    <Card style={[styles.card, isSafe && { backgroundColor: colors.successTint }]}>
      <Portrait name={employeeName} portraitId={entry.portraitId} size={52} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{employeeName}</AppText>
        <AppText
          variant="secondary"
          color={isQueued ? "warning" : "textSecondary"}
          numberOfLines={1}
        >
          {isQueued ? t("rollCall.active.notSent") : detail}
        </AppText>
      </View>
      <Button
        label={buttonLabel}
        accessibilityLabel={joinDetails(buttonLabel, employeeName)}
        variant={isSafe ? "success" : "primary"}
        icon={isSafe ? TickCircle : undefined}
        isCompact
        onPress={isSafe ? onUndo : () => void entry.setSafe(true)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  button: { width: "32%", maxWidth: 180, minHeight: 60, paddingHorizontal: spacing.small },
});
