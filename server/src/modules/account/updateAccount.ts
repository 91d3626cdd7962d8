import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { emitAccountChange } from "./emitAccountChange.js";
import { getAccount } from "./getAccount.js";
import { updateUserRow } from "./queries.js";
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
  });
  return getAccount({ ...context, actor });
}
