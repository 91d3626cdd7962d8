import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import type { VendorActor } from "../auth/actor.js";
import { getEmployee } from "../employees/getEmployee.js";
import { getEmployeeRow, lockEmployee, updateEmployeeRow } from "../employees/queries.js";
import { recordEmployeeChange } from "../employees/recordEmployeeChange.js";
import { resetApprovals } from "../employees/resetApprovals.js";
import type { Employee } from "../employees/schemas.js";
import { commitPendingFile } from "../files/pendingFiles.js";
import { getPortraitRow, insertPortrait } from "./queries.js";
import type { NewPortrait } from "./schemas.js";
import { storePortraitFiles } from "./storePortraitFiles.js";

/** Adds a portrait and makes it the current one. A repeated `id` changes nothing. */
export async function uploadPortrait(
  context: RequestContext<VendorActor>,
  employeeId: string,
  { file, id: portraitId = randomUUID() }: NewPortrait,
): Promise<Employee> {
  const { actor, database } = context;
  await getEmployeeRow(database, actor, employeeId);
  // The files are stored before the row, so that no portrait ever lacks them.
  const paths = await storePortraitFiles(context, file.content);

  const isInserted = await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const employee = await lockEmployee(transaction, actor, employeeId);
    const portrait = { ...paths, id: portraitId, employeeId, createdAt: currentTime };
    if (!(await insertPortrait(transaction, portrait))) return false;

    await commitPendingFile(transaction, paths.filePath);
    await commitPendingFile(transaction, paths.thumbnailPath);
    await updateEmployeeRow(transaction, employeeId, { portraitId });
    await recordEmployeeChange(unitOfWork, actor, employee, {
      action: "employee.update_portrait",
      details: { portraitId },
    });
    await resetApprovals(unitOfWork, actor, employeeId);
    return true;
  });

  if (!isInserted) {
    const existingPortrait = await getPortraitRow(database, actor, portraitId);
    if (existingPortrait.employeeId !== employeeId) throw new NotFoundError("Portrait", portraitId);
  }
  return getEmployee(context, employeeId);
}
