import { and, count, eq, inArray, isNull } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { isConstraintViolation } from "../../db/isConstraintViolation.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { employees, type GroupRow, groups } from "../../db/schema/employees.js";
import { ConflictError, NotFoundError } from "../../errors.js";
import type { Actor } from "../auth/actor.js";
import { buildEmployeeScope } from "../employees/conditions.js";
import { buildVendorScope } from "../vendors/vendorScope.js";
import type { GroupQuery } from "./schemas.js";

const GROUP_ORDER: PageOrder = { sortColumn: groups.name, idColumn: groups.id, direction: "asc" };

export async function selectGroupPage(
  executor: QueryExecutor,
  actor: Actor,
  query: GroupQuery,
): Promise<Page<GroupRow>> {
  const rows = await executor
    .select()
    .from(groups)
    .where(
      and(
        buildVendorScope(actor, groups.vendorId),
        query.vendorId ? eq(groups.vendorId, query.vendorId) : undefined,
        buildCursorCondition(GROUP_ORDER, query.cursor),
      ),
    )
    .orderBy(...buildOrderBy(GROUP_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.name);
}

export async function getGroupRow(
  executor: QueryExecutor,
  actor: Actor,
  groupId: string,
): Promise<GroupRow> {
  const [group] = await executor
    .select()
    .from(groups)
    .where(and(eq(groups.id, groupId), buildVendorScope(actor, groups.vendorId)));
  if (!group) throw new NotFoundError("Group", groupId);
  return group;
}

/** Maps each group ID to its number of enabled members that `actor` may see. */
export async function countGroupMembers(
  executor: QueryExecutor,
  actor: Actor,
  groupIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await executor
    .select({ groupId: employees.groupId, memberCount: count() })
    .from(employees)
    .where(
      and(
        inArray(employees.groupId, groupIds),
        isNull(employees.disabledAt),
        buildEmployeeScope(actor),
      ),
    )
    .groupBy(employees.groupId);
  return new Map(rows.map(({ groupId, memberCount }) => [groupId, memberCount]));
}

export function insertGroups(
  executor: QueryExecutor,
  values: (typeof groups.$inferInsert)[],
): Promise<GroupRow[]> {
  return executor.insert(groups).values(values).returning().catch(convertNameViolation);
}

export async function updateGroupRow(
  executor: QueryExecutor,
  groupId: string,
  changes: Partial<GroupRow>,
): Promise<GroupRow> {
  const rows = await executor
    .update(groups)
    .set(changes)
    .where(eq(groups.id, groupId))
    .returning()
    .catch(convertNameViolation);
  return getSingleRow(rows);
}

function convertNameViolation(error: unknown): never {
  if (!isConstraintViolation(error, "groups_vendor_name_unique")) throw error;
  throw new ConflictError("group_name_taken", "name belongs to another group of the vendor");
}
