import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";
import type { ReportColumnKey, ReportRow } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";
import type { TableColumn, TableLayout } from "./useTableLayout";

interface TableRowProps {
  row: ReportRow;
  layout: TableLayout;
  isFirst: boolean;
  isLast: boolean;
}

/** The list is virtualized, so each row draws its own part of the table's card. */
export function TableRow({ row: { cells }, layout, isFirst, isLast }: TableRowProps): ReactElement {
  const { colors } = useTheme();
  const detailColumns = layout.detailColumns.filter(({ cellIndex }) => cells[cellIndex]);

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.cardTop,
        isLast && styles.cardBottom,
        { backgroundColor: colors.surface },
      ]}
    >
      {isFirst && <TableHeader columns={layout.gridColumns} />}
      <View accessible style={[styles.row, { borderColor: colors.border }]}>
        <View style={styles.grid}>
          {layout.gridColumns.map(({ key, cellIndex }, index) => (
            <AppText
              key={key}
              variant={index === 0 || key === "hours" ? "body" : "secondary"}
              style={getCellStyle(key)}
            >
              {cells[cellIndex] ?? "–"}
            </AppText>
          ))}
        </View>
        {detailColumns.length > 0 && (
          <View style={styles.details}>
            {detailColumns.map(({ key, header, cellIndex }) => (
              <AppText key={key} variant="secondary" color="textSecondary" style={styles.detail}>
                {header}: {cells[cellIndex]}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

function TableHeader({ columns }: { columns: TableColumn[] }): ReactElement {
  return (
    <View accessible style={[styles.grid, styles.header]}>
      {columns.map(({ key, header }) => (
        <AppText
          key={key}
          variant="secondaryStrong"
          color="textSecondary"
          style={getCellStyle(key)}
        >
          {header}
        </AppText>
      ))}
    </View>
  );
}

function getCellStyle(key: ReportColumnKey): TextStyle {
  return key === "hours" ? styles.hoursCell : styles.textCell;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  cardTop: { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control },
  cardBottom: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
  header: { paddingTop: spacing.medium, paddingBottom: spacing.small },
  row: { gap: 2, paddingVertical: spacing.gap, borderTopWidth: 1 },
  grid: { flexDirection: "row", alignItems: "baseline", gap: spacing.card },
  textCell: { flex: 5 },
  hoursCell: { flex: 2, minWidth: 54, textAlign: "right", fontVariant: ["tabular-nums"] },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.card },
  detail: { maxWidth: "100%" },
});
