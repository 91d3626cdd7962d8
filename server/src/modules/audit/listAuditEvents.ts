import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { buildAuditCondition } from "./conditions.js";
import { selectAuditEventPage } from "./queries.js";
import type { AuditEvent, AuditQuery } from "./schemas.js";
import { serializeAuditEvent } from "./serializeAuditEvent.js";

export async function listAuditEvents(
  { actor, database }: RequestContext<AdminActor>,
  query: AuditQuery,
): Promise<Page<AuditEvent>> {
  const { timezone } = await getFacilityRow(database, actor.facilityId);
  const condition = buildAuditCondition(actor, query, timezone);
  const page = await selectAuditEventPage(database, condition, query);
  return { ...page, items: page.items.map((row) => serializeAuditEvent(row, actor.locale)) };
}
