import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateInviteCode } from "../../utils/secrets.js";
import type { AdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";
import { getOwnFacilityRow, updateFacilityRow } from "./queries.js";
import { recordFacilityChange } from "./recordFacilityChange.js";
import type { Facility } from "./schemas.js";

export async function regenerateFacilityInviteCode(
  context: RequestContext<AdminActor>,
  facilityId: string,
): Promise<Facility> {
  const { actor } = context;
  assertUnlimitedAdmin(actor);

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const { id } = await getOwnFacilityRow(transaction, actor, facilityId);
    const facility = await updateFacilityRow(transaction, id, { inviteCode: generateInviteCode() });
    await recordFacilityChange(unitOfWork, actor, facility, {
      action: "facility.regenerate_invite_code",
    });
    return facility;
  });
}
