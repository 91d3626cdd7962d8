export interface TableRow {
  /** As a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  cells: string[];
}

/** Soft hyphen, zero-width space, direction marks, word joiner and byte order mark. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;

export function buildTableRow(rowIndex: number, values: string[]): TableRow {
  return { rowNumber: rowIndex + 1, cells: values.map(normalizeCell) };
}

export function hasContent({ cells }: TableRow): boolean {
  return cells.some((cell) => cell !== "");
}

function normalizeCell(value: string): string {
  return value
    .normalize("NFC")
    .replaceAll(INVISIBLE_CHARACTER_PATTERN, "")
    .replaceAll(/\s+/g, " ")
    .trim();
}
