import { and, eq, gt } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { auditEvents } from "../../db/schema/auditEvents.js";
import { documents } from "../../db/schema/documents.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { addMilliseconds, MINUTE_MS } from "../../utils/durations.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { DocumentActor } from "./documentScope.js";
import type { NamedDocumentRow } from "./queries.js";

/** A user's requests for one document within this time count as one viewing. */
const VIEWING_DURATION_MS = 10 * MINUTE_MS;

/** Audits that someone other than its owner opened a personal document. */
export async function recordDocumentOpening(
  context: RequestContext<DocumentActor>,
  document: NamedDocumentRow,
): Promise<void> {
  const { actor } = context;
  if (document.ownerType === "vendor" || actor.role === "employee") return;
  const facilityId = actor.role === "admin" ? actor.facilityId : null;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    // A viewer requests several pages concurrently; locking the document serializes them.
    await transaction
      .select()
      .from(documents)
      .where(eq(documents.id, document.id))
      .for("no key update");

    const startTime = addMilliseconds(currentTime, -VIEWING_DURATION_MS);
    const openings = await selectOpenings(transaction, actor.userId, document.id, startTime);
    if (openings.some((opening) => opening.facilityId === facilityId)) return;

    await recordAuditEvent(unitOfWork, actor, {
      action: "document.open",
      facilityId,
      subjectId: document.id,
      subjectName: document.ownerName,
      details: { documentType: document.type },
    });
  });
}

function selectOpenings(
  executor: QueryExecutor,
  userId: string,
  documentId: string,
  startTime: Date,
): Promise<{ facilityId: string | null }[]> {
  return executor
    .select({ facilityId: auditEvents.facilityId })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.subjectId, documentId),
        eq(auditEvents.action, "document.open"),
        eq(auditEvents.actorUserId, userId),
        gt(auditEvents.createdAt, startTime),
      ),
    );
}
