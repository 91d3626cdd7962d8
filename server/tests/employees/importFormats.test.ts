import { expect, it } from "vitest";
import { buildWorkbook, previewFile } from "../support/fixtures/employeeImport.js";

const CLEAN_CSV = "Name,Email,Group\nJosé Núñez,jose@example.com,Day crew\n";
const EMPLOYEE_SHEET = {
  A1: "Staff list",
  A3: "Name",
  B3: "Email",
  C3: "Group",
  A4: "José Núñez",
  B4: "jose@example.com",
  C4: "Day crew",
};

it.each([
  ["commas", CLEAN_CSV],
  ["semicolons", CLEAN_CSV.replaceAll(",", ";")],
  ["tabs", CLEAN_CSV.replaceAll(",", "\t")],
  ["a byte order mark", `\uFEFF${CLEAN_CSV}`],
  ["CRLF", CLEAN_CSV.replaceAll("\n", "\r\n")],
  ["mixed line endings", CLEAN_CSV.replace("\n", "\r\n")],
  ["header case and spaces", CLEAN_CSV.replace("Name,Email", " FULL NAME , E-mail ")],
  [
    "reordered and extra columns",
    "Group,Phone,Email,Name\nDay crew,555,jose@example.com,José Núñez",
  ],
  ["empty rows", CLEAN_CSV.replaceAll("\n", "\n,,\n\n")],
  ["a million trailing empty rows", CLEAN_CSV + ",,\n".repeat(1_000_000)],
  ["a title above the header", `Staff, January, 2027\n\n${CLEAN_CSV.replaceAll(",", ";")}`],
  ["a repeated header and a total", `${CLEAN_CSV}Name,Email,Group\nTotal,1,\n`],
  ["decomposed accents", CLEAN_CSV.normalize("NFD")],
  ["non-breaking spaces", CLEAN_CSV.replaceAll(" ", "\u00A0")],
  ["first and last name", "Last name,First name,Email,Group\nNúñez,José,jose@example.com,Day crew"],
  [
    "Spanish headers",
    "Nombre;Apellidos;Correo electrónico;Grupo\nJosé;Núñez;jose@example.com;Day crew",
  ],
  ["qualified titles", CLEAN_CSV.replace("Email,Group", "Personal email,Crew name")],
  [
    "qualified Spanish titles",
    CLEAN_CSV.replace(
      "Name,Email,Group",
      "Nombre del trabajador,Correo del empleado,Nombre del grupo",
    ),
  ],
  [
    "the titles of a payroll export",
    "Employee ID,Employee First Name,Employee Last Name,Manager Email,Employee Email,Team\n7,José,Núñez,dana@example.com,jose@example.com,Day crew",
  ],
  ["an XLSX sheet", buildWorkbook(EMPLOYEE_SHEET)],
  ["an XLSX cover sheet", buildWorkbook({ A1: "Notes" }, EMPLOYEE_SHEET)],
])("reads a file with %s", async (_description, content) => {
  const response = await previewFile(content);

  expect(response.body).toMatchObject({
    rows: [
      { fullName: "José Núñez", email: "jose@example.com", groupName: "Day crew", status: "new" },
    ],
  });
});

it.each([
  ["Latin-1 text", Buffer.from(CLEAN_CSV, "latin1"), "import_not_utf8"],
  ["UTF-16 text", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le"), "import_not_utf8"],
  ["no header", "José Núñez,jose@example.com", "import_header_missing"],
  ["only a header", "Name,Email\n", "import_empty"],
  ["an unclosed quote", 'Name\n"Noah Kim\nIvy Chen', "import_quote_invalid"],
  ["5,001 rows", `Name\n${"Noah Kim\n".repeat(5001)}`, "import_too_many_rows"],
  [
    "a name after 500,000 empty cells",
    `Name\n${",,,,\n".repeat(100_000)}Ivy Chen`,
    "import_too_many_cells",
  ],
  ["a truncated workbook", buildWorkbook(EMPLOYEE_SHEET).slice(0, 200), "import_unreadable"],
  ["two employee sheets", buildWorkbook(EMPLOYEE_SHEET, EMPLOYEE_SHEET), "import_several_sheets"],
  ["17 billion cells", buildWorkbook({ A1: "Name", XFD1048576: "x" }), "import_workbook_too_large"],
])("refuses a file with %s", async (_description, content, expectedCode) => {
  const response = await previewFile(content);

  expect(response).toMatchObject({ clientError: true, body: { code: expectedCode } });
});

it.each([
  [",ivy@example.com,", "name_missing"],
  ["Jos\uFFFD Ruiz,,", "name_invalid"],
  ["1042,,", "name_invalid"],
  ["ben carter,,", "name_duplicate"],
  ["Ivy Chen,ivy.example.com,", "email_invalid"],
  ["Ivy Chen,NOAH@example.com,", "email_duplicate"],
  ["Ivy Chen,,#REF!", "group_invalid"],
  ["Ivy Chen,,Day crew,Nights", "extra_cells"],
])("reports the row %j as %s, with its row number", async (line, expectedError) => {
  const response = await previewFile(
    `Name,Email,Group\nNoah Kim,noah@example.com,\nBen Carter,,\n\n${line}`,
  );

  expect(response.body.rows.at(-1)).toMatchObject({ rowNumber: 5, errors: [expectedError] });
});

it("reports a last name without a first name", async () => {
  const response = await previewFile("First name,Last name\n,Núñez");

  expect(response.body.rows).toMatchObject([{ errors: ["name_missing"] }]);
});
