import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ReportResult } from "../../../api/generated";
import type { ReportSource } from "../../../api/lists/reports";
import { AppText } from "../../../components/AppText";
import { Columns } from "../../../components/Columns";
import { IconTile } from "../../../components/IconTile";
import { EmailReportSheet } from "../../../components/reports/EmailReportSheet";
import { useReportOutputs } from "../../../components/reports/useReportOutputs";
import type { MenuItem } from "../../../components/sheets/MenuSheet";
import { Touchable } from "../../../components/Touchable";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useTheme } from "../../../theme/theme";
import { radius, sizes, spacing } from "../../../theme/tokens";
import { getToday } from "../../../utils/calendarDates";

interface OutputTilesProps {
  source: ReportSource;
  result: ReportResult;
}

export function OutputTiles({ source, result }: OutputTilesProps): ReactElement {
  const fileDate = result.fromDate ?? getToday(result.timezone);
  const { outputs, emailSheet } = useReportOutputs(source, `${result.name} ${fileDate}`);

  return (
    <>
      <Columns>
        {outputs.map((output) => (
          <OutputTile key={output.label} {...output} />
        ))}
      </Columns>
      <EmailReportSheet control={emailSheet} source={source} />
    </>
  );
}

function OutputTile({ icon, label, onPress }: MenuItem): ReactElement {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);

  return (
    <Touchable
      aria-busy={isPending}
      onPress={runAction}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} />
      )}
      <AppText variant="secondaryStrong">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    gap: spacing.tight,
    paddingVertical: spacing.medium,
    borderRadius: radius.control,
  },
  spinner: { height: sizes.iconTile },
});
