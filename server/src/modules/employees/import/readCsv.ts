import Papa from "papaparse";
import { InvalidFieldError, TooLargeError } from "../../../errors.js";
import { countColumns, findHeader, HEADER_SEARCH_ROW_COUNT } from "./findHeader.js";
import { buildTableRow, hasContent, type TableRow } from "./tableRows.js";

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 100_000;

/** Bounds the time for which parsing blocks the event loop. */
const MAX_CELL_COUNT = 500_000;
/** A spreadsheet can save a million trailing rows of empty cells, which do not match this. */
const CONTENT_PATTERN = /[^\s,;|"]/;

interface ParsedCsv {
  rows: TableRow[];
  /** The first row with an unclosed or misplaced quote. */
  malformedRowNumber?: number;
  /** There is content beyond MAX_CELL_COUNT. */
  isTruncated?: boolean;
}

/** Returns the first `maxRowCount` non-empty rows. */
export function readCsv(content: Buffer, maxRowCount: number): TableRow[] {
  // Papa Parse assumes one kind of line ending per file.
  const text = decodeText(content).replaceAll(/\r+\n?/g, "\n");
  const delimiter = chooseDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const { rows, malformedRowNumber, isTruncated } = parseCsv(text, delimiter, maxRowCount);
  if (isTruncated) {
    throw new TooLargeError(
      "import_too_many_cells",
      `file must have at most ${MAX_CELL_COUNT} cells`,
    );
  }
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
  let rowOffset = 0;
  let cellCount = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text into lines before the first `step` can abort.
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      cellCount += data.length;
      if (cellCount > MAX_CELL_COUNT) {
        result.isTruncated = CONTENT_PATTERN.test(text.slice(rowOffset));
        return parser.abort();
      }
      rowOffset = meta.cursor;

      const row = buildTableRow(rowIndex++, data);
      if (errors.length > 0) result.malformedRowNumber ??= row.rowNumber;
      if (hasContent(row)) result.rows.push(row);
      if (result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
