import Papa from "papaparse";

export function parseCsv(content) {
  return Papa.parse(content.toString(), { header: true, delimiter: ",", skipEmptyLines: true })
    .data;
}
