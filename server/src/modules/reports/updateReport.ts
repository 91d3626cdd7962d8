import type { SavedReportRow } from "../../db/schema/reports.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { AdminActor } from "../auth/actor.js";
import { getNextRunDate } from "./deliverySchedule.js";
import { getReport } from "./getReport.js";
import { lockReport, type ScopedReportRow, updateReportRow } from "./queries.js";
import { recordReportChange } from "./recordReportChange.js";
import { assertFiltersVisible, buildDefinition } from "./reportDefinition.js";
import type { ReportChanges, SavedReport } from "./schemas.js";

export async function updateReport(
  context: RequestContext<AdminActor>,
  reportId: string,
  changes: ReportChanges,
): Promise<SavedReport> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const report = await lockReport(transaction, actor, reportId);
    const { recipients = report.recipients } = changes;
    const values = { ...buildDefinition({ ...report, ...changes }), recipients };
    const changedFields = listChangedFields(report, values);
    if (changedFields.length === 0) return;

    // The stored filter may name locations that the actor's limit no longer includes.
    const addedLocationIds = values.filters.locationIds.filter(
      (id) => !report.filters.locationIds.includes(id),
    );
    await assertFiltersVisible(transaction, actor, {
      ...values.filters,
      locationIds: addedLocationIds,
    });

    await updateReportRow(transaction, reportId, {
      ...values,
      // Adding a location transfers the report, since the previous owner's limit could exclude it.
      ...(addedLocationIds.length > 0 && {
        ownerId: actor.membershipId,
        lastOwnerLocationIds: actor.locationIds,
      }),
      nextRunDate: getUpdatedRunDate(report, values, currentTime),
      failedRecipients: report.failedRecipients.filter((email) => recipients.includes(email)),
    });
    await recordReportChange(unitOfWork, actor, {
      action: "report.update",
      subjectId: reportId,
      subjectName: values.name,
      details: { changedFields },
    });
  });
  return getReport(context, reportId);
}

/** An unchanged schedule keeps its date, so that an edit cannot skip a delivery that is due. */
function getUpdatedRunDate(
  report: ScopedReportRow,
  values: Pick<SavedReportRow, "period" | "recipients">,
  currentTime: Date,
): string | null {
  const isSameSchedule =
    report.nextRunDate !== null && values.period === report.period && values.recipients.length > 0;
  return isSameSchedule ? report.nextRunDate : getNextRunDate(values, report.timezone, currentTime);
}
