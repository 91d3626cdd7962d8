import DocumentDownload from "iconsax-react-nativejs/dist/esm/DocumentDownload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { useCsvExport } from "../../../hooks/useCsvExport";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";

const COLUMN_WEIGHTS = [3, 5, 3];

/** Shows the expected columns as a small spreadsheet, and offers them as a file. */
export function TemplateCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const exportCsv = useCsvExport();
  const sampleRows = [
    [t("people.fields.name"), t("people.fields.email"), t("people.fields.group")],
    ["Ana Ruiz", "ana@example.com", t("people.import.sampleDayGroup")],
    ["Sam Lee", "", t("people.import.sampleNightGroup")],
  ];

  function shareTemplate(): Promise<void> {
    return exportCsv({
      path: "/employees/import/template",
      title: t("people.import.templateName"),
    });
  }

  return (
    <Card>
      <View>
        <AppText variant="button">{t("people.import.formatTitle")}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t("people.import.formatMessage")}
        </AppText>
      </View>
      <View
        aria-hidden
        style={[styles.table, { backgroundColor: colors.border, borderColor: colors.border }]}
      >
        {sampleRows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                variant={rowIndex === 0 ? "secondaryStrong" : "secondary"}
                color={rowIndex === 0 ? "accentText" : "text"}
                numberOfLines={1}
                allowFontScaling={false}
                style={[
                  styles.cell,
                  {
                    flex: COLUMN_WEIGHTS[columnIndex],
                    backgroundColor: rowIndex === 0 ? colors.accentTint : colors.surface,
                  },
                ]}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      <Button
        icon={DocumentDownload}
        label={t("people.import.getTemplate")}
        variant="secondary"
        isCompact
        onPress={shareTemplate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gaps let the table's background show through as grid lines.
  table: { gap: 1, overflow: "hidden", borderWidth: 1, borderRadius: radius.iconTile },
  row: { flexDirection: "row", gap: 1 },
  cell: { paddingLeft: spacing.gap, paddingVertical: spacing.gap },
});
