import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { deleteReportRow, lockReport } from "./queries.js";
import { recordReportChange } from "./recordReportChange.js";

export async function deleteReport(
  context: RequestContext<AdminActor>,
  reportId: string,
): Promise<void> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const report = await lockReport(unitOfWork.transaction, actor, reportId);
    await deleteReportRow(unitOfWork.transaction, reportId);
    await recordReportChange(unitOfWork, actor, {
      action: "report.delete",
      subjectId: reportId,
      subjectName: report.name,
    });
  });
}
