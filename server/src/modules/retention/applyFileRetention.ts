import { runInTransaction } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { addMilliseconds, DAY_MS } from "../../utils/durations.js";
import { deletePersonalFiles } from "./deletePersonalFiles.js";
import { lockEmployeePastRetention, selectEmployeesPastRetention } from "./queries.js";

const RETENTION_PERIOD_MS = 365 * DAY_MS;

/** Deletes the personal files of employees who have been disabled for RETENTION_PERIOD_MS. */
export async function applyFileRetention(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const cutoff = addMilliseconds(clock.getCurrentTime(), -RETENTION_PERIOD_MS);

  for (const { id } of await selectEmployeesPastRetention(database, cutoff)) {
    await runInTransaction(dependencies, async (unitOfWork) => {
      // The employee may have been enabled since the selection.
      const employee = await lockEmployeePastRetention(unitOfWork.transaction, id, cutoff);
      if (employee) await deletePersonalFiles(unitOfWork, null, employee);
    });
  }
}
