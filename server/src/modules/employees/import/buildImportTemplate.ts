import { stringify } from "csv-stringify/sync";
import type { Locale } from "../../../db/schema/users.js";
import { CSV_CONTENT_TYPE } from "../../../db/streamCsv.js";
import { FileResponse } from "../../../http/fileResponse.js";
import { getCatalog } from "../../../i18n/getCatalog.js";

/** With the byte order mark, Excel opens the file as UTF-8 and saves it as UTF-8 again. */
export function buildImportTemplate(locale: Locale): FileResponse {
  const { templateFileName, templateHeaders } = getCatalog(locale).employees;
  const csv = stringify([templateHeaders], { bom: true, record_delimiter: "windows" });
  return new FileResponse(CSV_CONTENT_TYPE, Buffer.from(csv), templateFileName);
}
