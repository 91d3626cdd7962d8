import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { assertVendorVisible } from "../vendors/vendorScope.js";
import { countGroupMembers, selectGroupPage } from "./queries.js";
import type { Group, GroupQuery } from "./schemas.js";

export async function listGroups(
  { actor, database }: RequestContext,
  query: GroupQuery,
): Promise<Page<Group>> {
  if (query.vendorId) await assertVendorVisible(database, actor, query.vendorId);

  const { items, nextCursor } = await selectGroupPage(database, actor, query);
  const groupIds = items.map(({ id }) => id);
  const memberCounts = await countGroupMembers(database, actor, groupIds);
  return {
    items: items.map((group) => ({ ...group, employeeCount: memberCounts.get(group.id) ?? 0 })),
    nextCursor,
  };
}
