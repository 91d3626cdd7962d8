import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { countGroupMembers, getGroupRow, updateGroupRow } from "./queries.js";
import { recordGroupChange } from "./recordGroupChange.js";
import type { Group, GroupChanges } from "./schemas.js";

/** A disabled group accepts no new members. It keeps its members, access windows and bookings. */
export async function updateGroup(
  context: RequestContext<VendorAdminActor>,
  groupId: string,
  changes: GroupChanges,
): Promise<Group> {
  const { actor, database } = context;

  const group = await runInTransaction(context, async (unitOfWork) => {
    const currentGroup = await getGroupRow(unitOfWork.transaction, actor, groupId);
    const changedFields = listChangedFields(currentGroup, changes);
    if (changedFields.length === 0) return currentGroup;

    const updatedGroup = await updateGroupRow(unitOfWork.transaction, groupId, changes);
    await recordGroupChange(unitOfWork, actor, updatedGroup, {
      action: "group.update",
      details: { changedFields },
    });
    return updatedGroup;
  });

  const memberCounts = await countGroupMembers(database, actor, [groupId]);
  return { ...group, employeeCount: memberCounts.get(groupId) ?? 0 };
}
