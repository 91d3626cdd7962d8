import Papa from "papaparse";
import { InvalidFieldError } from "../../../errors.js";
import { countColumns, findHeader, HEADER_SEARCH_ROW_COUNT } from "./findHeader.js";
import { buildTableRow, hasContent, type TableRow } from "./tableRows.js";

const DELIMITERS = [",", ";", "\t", "|"];

interface ParsedCsv {
  rows: TableRow[];
  /** The first row with an unclosed or misplaced quote. */
  malformedRowNumber?: number;
}

/** Returns the first `maxRowCount` non-empty rows. */
export function readCsv(content: Buffer, maxRowCount: number): TableRow[] {
  // Papa Parse assumes one kind of line ending per file.
  const text = decodeText(content).replaceAll(/\r+\n?/g, "\n");
  const { rows, malformedRowNumber } = parseCsv(text, chooseDelimiter(text), maxRowCount);
  if (malformedRowNumber !== undefined) {
    throw new InvalidFieldError(
      "file",
      `row ${malformedRowNumber} has an unclosed or misplaced quote`,
      "import_quote_invalid",
      { rowNumber: malformedRowNumber },
    );
  }
  return rows;
}

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw new InvalidFieldError(
      "file",
      "is not UTF-8 text; save it as CSV UTF-8 or XLSX",
      "import_not_utf8",
    );
  }
}

/** Papa Parse's own detection compares row widths, which a title above the header misleads. */
function chooseDelimiter(text: string): string | undefined {
  const columnCounts = DELIMITERS.map((delimiter) =>
    countColumns(findHeader(parseCsv(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows)),
  );
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

function parseCsv(text: string, delimiter: string | undefined, maxRowCount: number): ParsedCsv {
  const result: ParsedCsv = { rows: [] };
  let rowIndex = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors }, parser) => {
      const row = buildTableRow(rowIndex++, data);
      if (errors.length > 0) result.malformedRowNumber ??= row.rowNumber;
      if (hasContent(row)) result.rows.push(row);
      if (result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
