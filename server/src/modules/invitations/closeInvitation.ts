import type { InvitationRow } from "../../db/schema/invitations.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { emitInviteeAccountChanges } from "../account/emitAccountChange.js";
import type { UserActor } from "../auth/actor.js";
import { deleteInvitation } from "./queries.js";
import { recordInvitationChange } from "./recordInvitationChange.js";

/** Deletes the invitation, audits why, and emits the change to both sides. */
export async function closeInvitation(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  invitation: InvitationRow,
  action: "invitation.accept" | "invitation.decline" | "invitation.revoke",
): Promise<void> {
  await deleteInvitation(unitOfWork.transaction, invitation.id);
  await recordInvitationChange(unitOfWork, actor, invitation, action);
  await emitInviteeAccountChanges(unitOfWork, [invitation]);
}
