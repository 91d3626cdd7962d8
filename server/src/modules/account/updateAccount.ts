import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { getOrganizationKind } from "../staff/organization.js";
import { emitStaffChange } from "../staff/recordStaffChange.js";
import { emitAccountChange } from "./emitAccountChange.js";
import { getAccount } from "./getAccount.js";
import { selectStaffMemberships, updateUserRow } from "./queries.js";
import type { Account, AccountChanges } from "./schemas.js";

export async function updateAccount(
  context: RequestContext<UserActor>,
  changes: AccountChanges,
): Promise<Account> {
  const changedFields = listChangedFields(context.actor, changes);
  if (changedFields.length === 0) return getAccount(context);

  const actor = { ...context.actor, ...changes };
  await runInTransaction(context, async (unitOfWork) => {
    await updateUserRow(unitOfWork.transaction, actor.userId, changes);
    await recordAuditEvent(unitOfWork, actor, {
      action: "account.update",
      facilityId: null,
      subjectId: actor.userId,
      subjectName: getDisplayName(actor),
      details: { changedFields },
    });
    emitAccountChange(unitOfWork, actor.userId);
    if (changedFields.includes("fullName")) await emitNameChange(unitOfWork, actor.userId);
  });
  return getAccount({ ...context, actor });
}

async function emitNameChange(unitOfWork: UnitOfWork, userId: string): Promise<void> {
  const memberships = await selectStaffMemberships(unitOfWork.transaction, userId);
  for (const { id, role, organizationId } of memberships) {
    emitStaffChange(unitOfWork, { kind: getOrganizationKind(role), id: organizationId }, id);
  }
}
