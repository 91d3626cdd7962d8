import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { generateInviteCode } from "../../utils/secrets.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import type { UserActor } from "../auth/actor.js";
import { insertFacilityUser } from "../staff/queries.js";
import { insertFacility } from "./queries.js";
import { recordFacilityChange } from "./recordFacilityChange.js";
import type { Facility, NewFacility } from "./schemas.js";

export function createFacility(
  context: RequestContext<UserActor>,
  input: NewFacility,
): Promise<Facility> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const facility = await insertFacility(transaction, {
      ...input,
      inviteCode: generateInviteCode(),
      createdAt: currentTime,
    });
    await insertFacilityUser(transaction, {
      facilityId: facility.id,
      userId: actor.userId,
      role: "admin",
    });
    await recordFacilityChange(unitOfWork, actor, facility, { action: "facility.create" });
    emitAccountChange(unitOfWork, actor.userId);
    return facility;
  });
}
