import { unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { ApplicationError, InvalidFieldError, TooLargeError } from "../../../errors.js";
import { findHeader } from "./findHeader.js";
import { buildTableRow, hasContent, type TableRow } from "./tableRows.js";

const MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;

/** Captures the column letters, if any, and the row number of `r="B7"` and `r="7"`. */
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']+)["']/g;

/** Returns the non-empty rows of the one sheet that has a header, or none if no sheet has. */
export async function readWorkbook(content: Buffer): Promise<TableRow[]> {
  const sheets = await readSheets(content).catch((error: unknown) => {
    if (error instanceof ApplicationError) throw error;
    throw new InvalidFieldError("file", "is not a readable XLSX workbook", "import_unreadable");
  });

  const employeeSheets = sheets.filter((rows) => findHeader(rows));
  if (employeeSheets.length > 1) {
    throw new InvalidFieldError(
      "file",
      `must have 1 sheet with a name column, received ${employeeSheets.length}`,
      "import_several_sheets",
    );
  }
  return employeeSheets[0] ?? [];
}

async function readSheets(content: Buffer): Promise<TableRow[][]> {
  const sheets = await readXlsxFile(inflateWorkbook(content));
  return sheets.map(({ data }) =>
    data
      .map((values, rowIndex) =>
        buildTableRow(
          rowIndex,
          values.map((value) => String(value ?? "")),
        ),
      )
      .filter(hasContent),
  );
}

/**
 * Returns the archive uncompressed, within the size limits. read-excel-file inflates every entry and
 * allocates every cell up to the last address, so a small file could otherwise exhaust the heap.
 */
function inflateWorkbook(content: Buffer): Buffer {
  let byteCount = 0;
  const xmlFiles = unzipSync(content, {
    filter: ({ name, originalSize }) => {
      byteCount += originalSize;
      return byteCount <= MAX_UNCOMPRESSED_BYTES && /\.(xml|rels)$/.test(name);
    },
  });
  const cellCount = Object.values(xmlFiles)
    .map((xmlFile) => countAddressedCells(Buffer.from(xmlFile).toString()))
    .reduce((total, count) => total + count, 0);

  if (byteCount > MAX_UNCOMPRESSED_BYTES || cellCount > MAX_CELL_COUNT) {
    throw new TooLargeError(
      "import_workbook_too_large",
      `file must expand to at most ${MAX_UNCOMPRESSED_BYTES} bytes and ${MAX_CELL_COUNT} cells`,
    );
  }
  return Buffer.from(zipSync(xmlFiles, { level: 0 }));
}

function countAddressedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, columnLetters = "", rowNumber] of xml.matchAll(ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber) || 0);
    columnCount = Math.max(columnCount, parseColumnNumber(columnLetters));
  }
  return rowCount * columnCount;
}

/** `A` is 1 and `AA` is 27. */
function parseColumnNumber(columnLetters: string): number {
  const digits = [...columnLetters].map((letter) => letter.charCodeAt(0) - "A".charCodeAt(0) + 1);
  return digits.reduce((columnNumber, digit) => columnNumber * 26 + digit, 0);
}
