import { isDeepStrictEqual } from "node:util";
import { InvalidFieldError, TooLargeError } from "../../../errors.js";
import { findColumns, findHeader, type Header } from "./findHeader.js";
import { readCsv } from "./readCsv.js";
import { readWorkbook } from "./readWorkbook.js";
import { type ImportRow, MAX_IMPORT_ROW_COUNT } from "./schemas.js";
import type { TableRow } from "./tableRows.js";

export interface EmployeeRecord extends Omit<ImportRow, "status" | "errors"> {
  /** The row has values beyond the header's last column, as after an unquoted delimiter. */
  hasExtraCells: boolean;
}

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");
const TOTAL_ROW_PATTERN = /^(grand |sub)?total(s|es)?(?!\p{L}|\S*@)/iu;

/** Parsing stops at this many rows, which leaves room for titles, repeated headers and totals. */
const MAX_PARSED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;

/** Reads a CSV or XLSX file. The values are normalized, not yet validated. */
export async function readEmployeeFile(content: Buffer): Promise<EmployeeRecord[]> {
  const isWorkbook = ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
  const rows = isWorkbook ? await readWorkbook(content) : readCsv(content, MAX_PARSED_ROW_COUNT);

  const header = findHeader(rows);
  if (!header) {
    throw new InvalidFieldError(
      "file",
      "must have a header row with name, or with first name and last name",
      "import_header_missing",
    );
  }

  const employeeRows = rows.filter((row) => isEmployeeRow(row, header));
  if (employeeRows.length === 0) {
    throw new InvalidFieldError("file", "has no rows below the header", "import_empty");
  }
  if (employeeRows.length > MAX_IMPORT_ROW_COUNT || rows.length >= MAX_PARSED_ROW_COUNT) {
    throw new TooLargeError(
      "import_too_many_rows",
      `file must have at most ${MAX_IMPORT_ROW_COUNT} rows`,
    );
  }
  return employeeRows.map((row) => buildRecord(row, header));
}

function isEmployeeRow({ rowNumber, cells }: TableRow, header: Header): boolean {
  const isRepeatedHeader = isDeepStrictEqual(findColumns(cells), header.columns);
  const isTotal = TOTAL_ROW_PATTERN.test(cells[header.columns.nameIndexes[0] ?? 0] ?? "");
  return rowNumber > header.rowNumber && !isRepeatedHeader && !isTotal;
}

function buildRecord({ rowNumber, cells }: TableRow, header: Header): EmployeeRecord {
  const { nameIndexes, emailIndex, groupIndex } = header.columns;
  const getCell = (index: number | undefined): string =>
    index === undefined ? "" : (cells[index] ?? "");
  const nameParts = nameIndexes.map(getCell);

  return {
    rowNumber,
    // A last name without a first name counts as a missing name.
    fullName: nameParts[0] ? nameParts.filter(Boolean).join(" ") : "",
    email: getCell(emailIndex).toLowerCase() || null,
    groupName: getCell(groupIndex) || null,
    hasExtraCells: cells.slice(header.cells.length).some(Boolean),
  };
}
