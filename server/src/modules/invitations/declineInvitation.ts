import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { UserActor } from "../auth/actor.js";
import { closeInvitation } from "./closeInvitation.js";
import { getReceivedInvitation } from "./queries.js";

export async function declineInvitation(
  context: RequestContext<UserActor>,
  invitationId: string,
): Promise<void> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const invitation = await getReceivedInvitation(
      transaction,
      actor.email,
      invitationId,
      currentTime,
    );
    await closeInvitation(unitOfWork, actor, invitation, "invitation.decline");
  });
}
