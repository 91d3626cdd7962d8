import { strToU8, zipSync } from "fflate";
import { createVendor } from "../support/fixtures/vendors.js";

const RELATIONSHIP_URL = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

export function importFile(vendorAdmin, content, fields = {}) {
  return vendorAdmin.api
    .post("/employees/import")
    .field(fields)
    .attach("file", Buffer.from(content), "employees");
}

/** A dry run for a vendor without employees. */
export async function previewFile(content) {
  const { vendorAdmin } = await createVendor();
  return importFile(vendorAdmin, content, { dryRun: true });
}

/** Builds an XLSX file. Each sheet maps addresses to text, in reading order: `{ A1: "Name" }`. */
export function buildWorkbook(...sheets) {
  const names = sheets.map((_cells, index) => `sheet${index + 1}`);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationshipTags = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIP_URL}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const files = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIP_URL}"><sheets>${sheetTags.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationshipTags.join("")}</Relationships>`],
    ...names.map((name, index) => [`xl/worksheets/${name}.xml`, buildSheetXml(sheets[index])]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}

function buildSheetXml(cells) {
  const cellTagsByRow = {};
  for (const [address, text] of Object.entries(cells)) {
    const rowNumber = address.replace(/^[A-Z]+/, "");
    cellTagsByRow[rowNumber] ??= "";
    cellTagsByRow[rowNumber] += `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  const rowTags = Object.entries(cellTagsByRow).map(
    ([rowNumber, cellTags]) => `<row r="${rowNumber}">${cellTags}</row>`,
  );
  return `<worksheet><sheetData>${rowTags.join("")}</sheetData></worksheet>`;
}
