import { and, eq, inArray } from "drizzle-orm";
import type { Page } from "../../db/pagination.js";
import { auditEvents } from "../../db/schema/auditEvents.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import { getVisitRow } from "../visits/queries.js";
import { listCategoryActions } from "./categories.js";
import { selectAuditEventPage } from "./queries.js";
import type { AuditEvent } from "./schemas.js";
import { serializeAuditEvent } from "./serializeAuditEvent.js";

export async function listVisitEvents(
  { actor, database }: RequestContext,
  visitId: string,
  query: PageQuery,
): Promise<Page<AuditEvent>> {
  const visit = await getVisitRow(database, actor, visitId);
  // An upload chooses its own ID, so subjectId alone could also match a document's events.
  const condition = and(
    eq(auditEvents.subjectId, visit.id),
    inArray(auditEvents.action, listCategoryActions("visits")),
  );
  const page = await selectAuditEventPage(database, condition, query);
  return { ...page, items: page.items.map((row) => serializeAuditEvent(row, actor.locale)) };
}
