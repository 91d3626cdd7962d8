import type { EmployeeRow, GroupRow } from "../../../db/schema/employees.js";
import { emailSchema, nameSchema } from "../../../schemas.js";
import type { EmployeeRecord } from "./readEmployeeFile.js";
import type { ImportResult, ImportRow, ImportRowError } from "./schemas.js";

export type EmployeeIdentity = Pick<EmployeeRow, "fullName" | "email">;

/** Control characters, the replacement character of an earlier bad conversion, or a cell error. */
const DAMAGED_TEXT_PATTERN = /[\p{Control}\uFFFD]|^#(N\/A|[A-Z/0]+[!?])$/u;

/** Decides for each record whether it is new, already enrolled or invalid. */
export function planImport(
  records: EmployeeRecord[],
  employees: EmployeeIdentity[],
  groups: GroupRow[],
): ImportResult {
  const enrolledRecords = findEnrolledRecords(records, employees);
  const groupsByKey = indexGroups(groups);
  const seenKeys = new Set<string>();

  const rows = records.map((record): ImportRow => {
    const errors = listValueErrors(record);

    const key = record.email ?? buildNameKey(record.fullName);
    if (key && seenKeys.has(key)) errors.push(record.email ? "email_duplicate" : "name_duplicate");
    seenKeys.add(key);

    const status = enrolledRecords.has(record) ? "existing" : "new";
    const group = groupsByKey.get(buildNameKey(record.groupName));
    if (status === "new" && group?.active === false) errors.push("group_disabled");

    return { ...record, errors, status: errors.length > 0 ? "invalid" : status };
  });

  const newRows = rows.filter(({ status }) => status === "new");
  return {
    rows,
    newCount: newRows.length,
    existingCount: rows.filter(({ status }) => status === "existing").length,
    invalidCount: rows.filter(({ status }) => status === "invalid").length,
    newGroupNames: listNewGroupNames(newRows, groupsByKey),
  };
}

/** Names are compared without regard to case, spacing, typographic punctuation or composition. */
export function buildNameKey(name: string | null): string {
  return (name ?? "")
    .normalize("NFC")
    .replaceAll(/\s+/g, " ")
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/\p{Dash}/gu, "-")
    .toLowerCase();
}

export function indexGroups(groups: GroupRow[]): Map<string, GroupRow> {
  return new Map(groups.map((group) => [buildNameKey(group.name), group]));
}

function listValueErrors(record: EmployeeRecord): ImportRowError[] {
  const { fullName, email, groupName, hasExtraCells } = record;
  const errors: ImportRowError[] = [];
  if (fullName === "") errors.push("name_missing");
  else if (!isValidName(fullName) || !/\p{L}/u.test(fullName)) errors.push("name_invalid");
  if (email && !emailSchema.safeParse(email).success) errors.push("email_invalid");
  if (groupName && !isValidName(groupName)) errors.push("group_invalid");
  if (hasExtraCells) errors.push("extra_cells");
  return errors;
}

function isValidName(name: string): boolean {
  return nameSchema.safeParse(name).success && !DAMAGED_TEXT_PATTERN.test(name);
}

/**
 * A record matches an employee by email, or else by name when either of the two has no email.
 * Each employee matches at most one record, so people who share a name can all be imported.
 */
function findEnrolledRecords(
  records: EmployeeRecord[],
  employees: EmployeeIdentity[],
): Set<EmployeeRecord> {
  const recordEmails = new Set(records.map(({ email }) => email));
  const employeeEmails = new Set(employees.map(({ email }) => email));

  const candidatesByName = new Map<string, Set<EmployeeIdentity>>();
  for (const employee of employees.filter(({ email }) => !email || !recordEmails.has(email))) {
    const key = buildNameKey(employee.fullName);
    candidatesByName.set(
      key,
      (candidatesByName.get(key) ?? new Set<EmployeeIdentity>()).add(employee),
    );
  }

  function matchEmployee({ fullName, email }: EmployeeRecord): boolean {
    if (email && employeeEmails.has(email)) return true;
    const candidates = candidatesByName.get(buildNameKey(fullName)) ?? new Set();
    const match = [...candidates].find((candidate) => !email || !candidate.email);
    return match !== undefined && candidates.delete(match);
  }

  return new Set(records.filter(matchEmployee));
}

/** Each new group once, in the spelling of its first row. */
function listNewGroupNames(rows: ImportRow[], groupsByKey: Map<string, GroupRow>): string[] {
  const namesByKey = new Map<string, string>();
  for (const { groupName } of rows) {
    const key = buildNameKey(groupName);
    if (groupName && !groupsByKey.has(key) && !namesByKey.has(key)) namesByKey.set(key, groupName);
  }
  return [...namesByKey.values()];
}
