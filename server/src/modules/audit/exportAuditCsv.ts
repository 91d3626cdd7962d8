import { pipeline } from "node:stream";
import type { SQL } from "drizzle-orm";
import type { Locale } from "../../db/schema/users.js";
import { createCsvWriter, CSV_CONTENT_TYPE } from "../../db/streamCsv.js";
import type { RequestContext } from "../../dependencies.js";
import { FileResponse } from "../../http/fileResponse.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import { toZonedDateTime } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { buildAuditCondition } from "./conditions.js";
import { selectAuditEventPage } from "./queries.js";
import type { AuditEvent, AuditFilter } from "./schemas.js";
import { serializeAuditEvent } from "./serializeAuditEvent.js";

const BATCH_ROW_COUNT = 500;

export async function exportAuditCsv(
  context: RequestContext<AdminActor>,
  filter: AuditFilter,
): Promise<FileResponse> {
  const { actor, database } = context;
  const { timezone } = await getFacilityRow(database, actor.facilityId);
  const rows = generateCsvRows(context, buildAuditCondition(actor, filter, timezone), timezone);
  const { csvHeaders, csvFileName } = getCatalog(actor.locale).audit;

  // A failure destroys `csv` with its error, which the stream's consumer receives.
  const csv = pipeline(rows, createCsvWriter(csvHeaders), () => undefined);
  return new FileResponse(CSV_CONTENT_TYPE, csv, csvFileName);
}

async function* generateCsvRows(
  { actor, database }: RequestContext<AdminActor>,
  condition: SQL | undefined,
  timezone: string,
): AsyncGenerator<(string | null)[]> {
  let cursor: string | undefined;
  do {
    const page = await selectAuditEventPage(database, condition, {
      cursor,
      limit: BATCH_ROW_COUNT,
    });
    for (const row of page.items) {
      yield buildCsvRow(serializeAuditEvent(row, actor.locale), actor.locale, timezone);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

function buildCsvRow(event: AuditEvent, locale: Locale, timezone: string): (string | null)[] {
  const { categories, systemName } = getCatalog(locale).audit;
  const localTime = toZonedDateTime(event.createdAt, timezone);
  return [
    localTime.toPlainDate().toString(),
    localTime.toPlainTime().toString({ smallestUnit: "second" }),
    categories[event.category],
    event.actorName ?? systemName,
    event.sentence,
    event.note,
    event.locationName,
  ];
}
