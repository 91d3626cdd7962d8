import { and, eq, getTableColumns, isNull, not, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { rollCallEntries, type RollCallRow, rollCalls } from "../../db/schema/rollCalls.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { FacilityActor } from "../auth/actor.js";
import type { RollCallSummary } from "./schemas.js";

const ROLL_CALL_ORDER: PageOrder = {
  sortColumn: rollCalls.startedAt,
  idColumn: rollCalls.id,
  direction: "desc",
};

/** Serializes the starts and ends of one facility's roll calls until the transaction ends. */
export async function lockRollCalls(transaction: QueryExecutor, facilityId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('roll_calls'), hashtext(${facilityId}))`,
  );
}

export async function selectRollCallPage(
  executor: QueryExecutor,
  actor: FacilityActor,
  query: PageQuery,
): Promise<Page<RollCallSummary>> {
  const condition = buildCursorCondition(ROLL_CALL_ORDER, query.cursor);
  const rows = await selectSummaries(executor, actor, condition, query.limit + 1);
  return buildPage(rows, query, (row) => row.startedAt);
}

export async function getRollCallSummary(
  executor: QueryExecutor,
  actor: FacilityActor,
  rollCallId: string,
): Promise<RollCallSummary> {
  const [rollCall] = await selectSummaries(executor, actor, eq(rollCalls.id, rollCallId), 1);
  if (!rollCall) throw new NotFoundError("Roll call", rollCallId);
  return rollCall;
}

export async function findActiveRollCall(
  executor: QueryExecutor,
  actor: FacilityActor,
): Promise<RollCallSummary | undefined> {
  const [rollCall] = await selectSummaries(executor, actor, isNull(rollCalls.endedAt), 1);
  return rollCall;
}

export async function insertRollCall(
  executor: QueryExecutor,
  values: typeof rollCalls.$inferInsert,
): Promise<RollCallRow> {
  return getSingleRow(await executor.insert(rollCalls).values(values).returning());
}

export async function updateRollCallRow(
  executor: QueryExecutor,
  rollCallId: string,
  changes: Partial<RollCallRow>,
): Promise<void> {
  await executor.update(rollCalls).set(changes).where(eq(rollCalls.id, rollCallId));
}

function selectSummaries(
  executor: QueryExecutor,
  { facilityId }: FacilityActor,
  condition: SQL | undefined,
  limit: number,
): Promise<RollCallSummary[]> {
  const { startedAt, endedAt } = rollCalls;
  const unaccountedCount = executor.$count(
    rollCallEntries,
    and(eq(rollCallEntries.rollCallId, rollCalls.id), not(rollCallEntries.isSafe)),
  );
  return executor
    .select({
      ...getTableColumns(rollCalls),
      durationSeconds: sql<number | null>`extract(epoch from ${endedAt} - ${startedAt})::integer`,
      safeCount: sql<number>`(${rollCalls.entryCount} - ${unaccountedCount})::integer`,
    })
    .from(rollCalls)
    .where(and(eq(rollCalls.facilityId, facilityId), condition))
    .orderBy(...buildOrderBy(ROLL_CALL_ORDER))
    .limit(limit);
}
