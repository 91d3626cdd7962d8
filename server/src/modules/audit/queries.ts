import { and, desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import type { Page } from "../../db/pagination.js";
import { type AuditEventRow, auditEvents } from "../../db/schema/auditEvents.js";
import { locations } from "../../db/schema/locations.js";
import { InvalidFieldError } from "../../errors.js";
import { idSchema, type PageQuery } from "../../schemas.js";

export interface NamedAuditEventRow extends AuditEventRow {
  locationName: string | null;
}

/**
 * Newest first. Ties are broken by `sequenceNumber`, which counts the events of all facilities and
 * must stay private, so the cursor is the last event's ID rather than its sort values.
 */
export async function selectAuditEventPage(
  executor: QueryExecutor,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<NamedAuditEventRow>> {
  const cursorCondition = cursor ? buildOlderCondition(executor, condition, cursor) : undefined;
  const rows = await executor
    .select({ ...getTableColumns(auditEvents), locationName: locations.name })
    .from(auditEvents)
    .leftJoin(locations, eq(locations.id, auditEvents.locationId))
    .where(and(condition, cursorCondition))
    .orderBy(desc(auditEvents.createdAt), desc(auditEvents.sequenceNumber))
    .limit(limit + 1);

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? lastItem.id : null };
}

function buildOlderCondition(
  executor: QueryExecutor,
  condition: SQL | undefined,
  cursor: string,
): SQL {
  if (!idSchema.safeParse(cursor).success) {
    throw new InvalidFieldError("cursor", "must be a nextCursor of this list");
  }
  const { createdAt, sequenceNumber } = auditEvents;
  const cursorEvent = executor
    .select({ createdAt, sequenceNumber })
    .from(auditEvents)
    .where(and(eq(auditEvents.id, cursor), condition));
  return sql`(${createdAt}, ${sequenceNumber}) < ${cursorEvent}`;
}
