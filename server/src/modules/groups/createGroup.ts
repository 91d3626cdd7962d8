import { getSingleRow } from "../../db/getSingleRow.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { insertGroups } from "./queries.js";
import { recordGroupChange } from "./recordGroupChange.js";
import type { Group, NewGroup } from "./schemas.js";

export function createGroup(
  context: RequestContext<VendorAdminActor>,
  { name }: NewGroup,
): Promise<Group> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const group = getSingleRow(
      await insertGroups(unitOfWork.transaction, [{ vendorId: actor.vendorId, name }]),
    );
    await recordGroupChange(unitOfWork, actor, group, { action: "group.create" });
    return { ...group, employeeCount: 0 };
  });
}
