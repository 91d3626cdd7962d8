import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { getNextRunDate } from "./deliverySchedule.js";
import { getReport } from "./getReport.js";
import { insertReport } from "./queries.js";
import { recordReportChange } from "./recordReportChange.js";
import { assertFiltersVisible, buildDefinition } from "./reportDefinition.js";
import type { NewReport, SavedReport } from "./schemas.js";

export async function createReport(
  context: RequestContext<AdminActor>,
  input: NewReport,
): Promise<SavedReport> {
  const { actor } = context;
  const values = { ...buildDefinition(input), recipients: input.recipients ?? [] };

  const reportId = await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    await assertFiltersVisible(transaction, actor, values.filters);
    const { timezone } = await getFacilityRow(transaction, actor.facilityId);

    const report = await insertReport(transaction, {
      ...values,
      facilityId: actor.facilityId,
      ownerId: actor.membershipId,
      lastOwnerLocationIds: actor.locationIds,
      nextRunDate: getNextRunDate(values, timezone, currentTime),
    });
    await recordReportChange(unitOfWork, actor, {
      action: "report.create",
      subjectId: report.id,
      subjectName: report.name,
    });
    return report.id;
  });
  return getReport(context, reportId);
}
