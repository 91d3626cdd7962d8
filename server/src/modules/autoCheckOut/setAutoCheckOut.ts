import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { EmployeeActor } from "../auth/actor.js";
import { changeVisit } from "../visits/changeVisit.js";
import { getVisit } from "../visits/getVisit.js";
import { lockVisit } from "../visits/queries.js";
import type { Visit } from "../visits/schemas.js";
import { isOpen } from "../visits/visitStates.js";

/** Records whether the employee's phone is tracking. A visit that is not open stays unchanged. */
export async function setAutoCheckOut(
  context: RequestContext<EmployeeActor>,
  visitId: string,
  isEnabled: boolean,
): Promise<Visit> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const visit = await lockVisit(unitOfWork.transaction, actor, visitId);
    if (!isOpen(visit) || visit.isAutoCheckOutEnabled === isEnabled) return;

    await changeVisit(unitOfWork, actor, visit, {
      action: isEnabled ? "visit.enable_auto_check_out" : "visit.disable_auto_check_out",
      changes: { isAutoCheckOutEnabled: isEnabled },
    });
  });
  return getVisit(context, visitId);
}
