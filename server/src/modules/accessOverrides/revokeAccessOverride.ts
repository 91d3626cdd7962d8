import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getOverride, markOverrideRevoked } from "./queries.js";
import { recordOverrideChange } from "./recordOverrideChange.js";
import type { AccessOverride } from "./schemas.js";

export function revokeAccessOverride(
  context: RequestContext<AdminActor>,
  overrideId: string,
): Promise<AccessOverride> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const override = await getOverride(transaction, actor, overrideId);
    if (override.revokedAt) return override;

    await markOverrideRevoked(transaction, overrideId, currentTime);
    await recordOverrideChange(unitOfWork, actor, override, { action: "access_override.revoke" });
    return { ...override, revokedAt: currentTime };
  });
}
