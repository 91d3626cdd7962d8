import { stringify } from "csv-stringify/sync";
import type { Locale } from "../../../db/schema/users.js";
import { FileResponse } from "../../../http/fileResponse.js";

const HEADERS: Record<Locale, string[]> = {
  en: ["Name", "Email", "Group"],
  es: ["Nombre", "Correo", "Grupo"],
};

/** With the byte order mark, Excel opens the file as UTF-8 and saves it as UTF-8 again. */
export function buildImportTemplate(locale: Locale): FileResponse {
  const csv = stringify([HEADERS[locale]], { bom: true, record_delimiter: "windows" });
  return new FileResponse("text/csv; charset=utf-8", Buffer.from(csv), "employees.csv");
}
