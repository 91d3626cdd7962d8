import type { QueryExecutor } from "../../db/client.js";
import { accessOverrides } from "../../db/schema/accessOverrides.js";
import { auditEvents } from "../../db/schema/auditEvents.js";
import { buildEmailNameCondition } from "../../db/schema/columns.js";
import { rollCallEntries, rollCalls } from "../../db/schema/rollCalls.js";
import { visits } from "../../db/schema/visits.js";

/** Every column that stores `getDisplayName`, which is the address of a user without a name. */
const DISPLAY_NAME_COLUMNS = [
  auditEvents.actorName,
  auditEvents.subjectName,
  visits.decidedByName,
  accessOverrides.createdByName,
  rollCalls.startedByName,
  rollCalls.endedByName,
  rollCallEntries.markedByName,
];

export async function replaceDisplayNames(
  executor: QueryExecutor,
  email: string,
  name: string,
): Promise<void> {
  for (const column of DISPLAY_NAME_COLUMNS) {
    await executor
      .update(column.table)
      .set({ [column.name]: name })
      .where(buildEmailNameCondition(column, email));
  }
}
