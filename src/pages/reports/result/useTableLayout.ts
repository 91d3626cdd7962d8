import { useWindowDimensions } from "react-native";
import type { ReportColumn } from "../../../api/generated";
import { sizes } from "../../../theme/tokens";

/** The window width that each column other than the hours needs, at the default text size. */
const WIDTH_PER_COLUMN = 170;

export interface TableColumn extends ReportColumn {
  /** The index of the column's value in a row's `cells`. */
  cellIndex: number;
}

export interface TableLayout {
  /** Side by side, under the table's header. */
  gridColumns: TableColumn[];
  /** Below them, each with its own label. */
  detailColumns: TableColumn[];
}

/** Puts the hours and as many leading columns as fit in the grid, so nothing scrolls sideways. */
export function useTableLayout(reportColumns: ReportColumn[]): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const tableWidth = Math.min(width, sizes.contentMaxWidth);
  const fittingCount = Math.max(1, Math.floor(tableWidth / (WIDTH_PER_COLUMN * fontScale)));
  const columns = reportColumns.map((column, cellIndex) => ({ ...column, cellIndex }));
  const detailColumns = columns.filter(({ key }) => key !== "hours").slice(fittingCount);

  return {
    gridColumns: columns.filter((column) => !detailColumns.includes(column)),
    detailColumns,
  };
}
