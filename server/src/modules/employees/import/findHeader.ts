import type { TableRow } from "./tableRows.js";

/** The header must be among this many non-empty rows; those above it are titles and notes. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** English and Spanish titles in order of preference, as normalizeTitle returns them. */
const COLUMN_TITLES = {
  fullName: [
    "fullname",
    "employeename",
    "nombrecompleto",
    "nombreyapellido",
    "nombreyapellidos",
    "nombredelempleado",
    "nombredeltrabajador",
  ],
  /** The whole name, or the first name when there is a last name column. */
  name: ["name", "names", "nombre", "nombres", "employee", "empleado"],
  firstName: [
    "firstname",
    "employeefirstname",
    "legalfirstname",
    "givenname",
    "forename",
    "first",
    "primernombre",
  ],
  middleName: ["middlename", "segundonombre"],
  lastName: [
    "lastname",
    "employeelastname",
    "legallastname",
    "surname",
    "familyname",
    "last",
    "apellido",
    "apellidos",
    "primerapellido",
    "apellidopaterno",
  ],
  secondLastName: ["segundoapellido", "apellidomaterno"],
  email: [
    "email",
    "emailaddress",
    "workemail",
    "employeeemail",
    "personalemail",
    "mail",
    "correo",
    "correoelectronico",
    "direcciondecorreoelectronico",
    "correodelempleado",
    "correopersonal",
  ],
  group: [
    "group",
    "groupname",
    "workgroup",
    "crew",
    "crewname",
    "team",
    "teamname",
    "grupo",
    "nombredelgrupo",
    "cuadrilla",
    "equipo",
  ],
};

export interface ColumnIndexes {
  /** The columns whose values, joined in this order, are the full name. */
  nameIndexes: number[];
  emailIndex?: number;
  groupIndex?: number;
}

export interface Header extends TableRow {
  columns: ColumnIndexes;
}

/** The earliest of the rows that name the most columns. */
export function findHeader(rows: TableRow[]): Header | undefined {
  const headers = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row) => {
    const columns = findColumns(row.cells);
    return columns ? [{ ...row, columns }] : [];
  });
  return headers.sort((first, second) => countColumns(second) - countColumns(first))[0];
}

export function countColumns(header: Header | undefined): number {
  if (!header) return 0;
  const { nameIndexes, emailIndex, groupIndex } = header.columns;
  return [...nameIndexes, emailIndex, groupIndex].filter((index) => index !== undefined).length;
}

/** Undefined unless `cells` has a title for the name, or for both first and last name. */
export function findColumns(cells: string[]): ColumnIndexes | undefined {
  const titles = cells.map(normalizeTitle);
  const nameIndexes = findNameIndexes(titles);
  if (nameIndexes.length === 0) return undefined;
  return {
    nameIndexes,
    emailIndex: findColumnIndex(titles, "email"),
    groupIndex: findColumnIndex(titles, "group"),
  };
}

function findNameIndexes(titles: string[]): number[] {
  const fullNameIndex = findColumnIndex(titles, "fullName");
  if (fullNameIndex !== undefined) return [fullNameIndex];

  const nameIndex = findColumnIndex(titles, "name");
  const firstNameIndex = findColumnIndex(titles, "firstName") ?? nameIndex;
  const lastNameIndex = findColumnIndex(titles, "lastName");
  const hasNameParts = firstNameIndex !== undefined && lastNameIndex !== undefined;
  const indexes = hasNameParts
    ? [
        firstNameIndex,
        findColumnIndex(titles, "middleName"),
        lastNameIndex,
        findColumnIndex(titles, "secondLastName"),
      ]
    : [nameIndex];
  return indexes.filter((index) => index !== undefined);
}

function findColumnIndex(titles: string[], column: keyof typeof COLUMN_TITLES): number | undefined {
  return COLUMN_TITLES[column].map((title) => titles.indexOf(title)).find((index) => index >= 0);
}

/** `Correo electrónico (opcional)` becomes `correoelectronico`. */
function normalizeTitle(cell: string): string {
  const [title = ""] = cell.split("(", 1);
  return title
    .normalize("NFD")
    .toLowerCase()
    .replaceAll(/[^a-z]/g, "");
}
