import type { QueryExecutor } from "../../db/client.js";
import { InvalidFieldError } from "../../errors.js";
import type { Actor } from "../auth/actor.js";
import { getGroupRow } from "./queries.js";

export async function assertGroupActive(
  executor: QueryExecutor,
  actor: Actor,
  groupId: string,
): Promise<void> {
  const group = await getGroupRow(executor, actor, groupId);
  if (!group.active) {
    throw new InvalidFieldError("groupId", `group ${groupId} is disabled`, "group_disabled");
  }
}
