import { and, eq, ne, not, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { countUpToLimit } from "../../db/countUpToLimit.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { reviewItems } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { vendors } from "../../db/schema/vendors.js";
import type { PageQuery } from "../../schemas.js";
import type { FacilityActor } from "../auth/actor.js";
import type { QueuePosition, ReviewItem } from "./schemas.js";

type QueueEntry = Pick<typeof reviewItems.$inferSelect, "id" | "kind" | "sortKey">;

const QUEUE_ORDER: PageOrder = {
  sortColumn: reviewItems.sortKey,
  idColumn: reviewItems.id,
  direction: "asc",
};

export async function selectReviewItemPage(
  executor: QueryExecutor,
  actor: FacilityActor,
  query: PageQuery,
): Promise<Page<ReviewItem>> {
  const rows = await executor
    .select({
      id: reviewItems.id,
      kind: reviewItems.kind,
      documentType: reviewItems.documentType,
      submittedAt: reviewItems.submittedAt,
      sortKey: reviewItems.sortKey,
      vendorName: vendors.name,
      employeeName: employees.fullName,
      portraitId: employees.portraitId,
    })
    .from(reviewItems)
    .innerJoin(vendors, eq(vendors.id, reviewItems.vendorId))
    .leftJoin(employees, eq(employees.id, reviewItems.employeeId))
    .where(and(buildQueueScope(actor), buildCursorCondition(QUEUE_ORDER, query.cursor)))
    .orderBy(...buildOrderBy(QUEUE_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.sortKey);
}

export function countReviewItems(executor: QueryExecutor, actor: FacilityActor): Promise<number> {
  return countItems(executor, buildQueueScope(actor));
}

/** The last item is followed by the first, so that a reviewer who starts midway reaches them all. */
export async function findQueuePosition(
  executor: QueryExecutor,
  actor: FacilityActor,
  itemId: string,
): Promise<QueuePosition | null> {
  const scope = buildQueueScope(actor);
  const item = await findFirstItem(executor, and(scope, eq(reviewItems.id, itemId)));
  if (!item) return null;

  const isLater = sql`((${reviewItems.sortKey}, ${reviewItems.id}) > (${item.sortKey}, ${item.id}))`;
  const nextItem =
    (await findFirstItem(executor, and(scope, isLater))) ??
    (await findFirstItem(executor, and(scope, ne(reviewItems.id, itemId))));

  return {
    position: await countItems(executor, and(scope, not(isLater))),
    itemCount: await countItems(executor, scope),
    nextItem: nextItem ?? null,
  };
}

async function findFirstItem(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<QueueEntry | undefined> {
  const [item] = await executor
    .select({ id: reviewItems.id, kind: reviewItems.kind, sortKey: reviewItems.sortKey })
    .from(reviewItems)
    .where(condition)
    .orderBy(...buildOrderBy(QUEUE_ORDER))
    .limit(1);
  return item;
}

function countItems(executor: QueryExecutor, condition: SQL | undefined): Promise<number> {
  return countUpToLimit(
    executor,
    executor.select({ id: reviewItems.id }).from(reviewItems).where(condition),
  );
}

/** Leaves out the actor's own employee record and personal documents. */
function buildQueueScope({ facilityId, userId }: FacilityActor): SQL | undefined {
  return and(
    eq(reviewItems.facilityId, facilityId),
    sql`${reviewItems.userId} is distinct from ${userId}`,
  );
}
