import { auditEvents } from "../../src/db/schema/auditEvents.js";
import { insertOnSiteEntries, updateEntryRow } from "../../src/modules/rollCalls/entryQueries.js";
import { insertRollCall, updateRollCallRow } from "../../src/modules/rollCalls/queries.js";
import { addMilliseconds, MINUTE_MS } from "../../src/utils/durations.js";
import { toDate } from "../../src/utils/zonedTime.js";
import type { SeedContext } from "./SeedContext.js";
import type { SeededFacility } from "./seedFacility.js";
import { TEST_LOGINS } from "./testLogins.js";

/** A past roll call of the people who are on site now. It ended with one of them unaccounted for. */
export async function seedRollCall(
  { transaction, startOfToday }: SeedContext,
  { facility }: SeededFacility,
): Promise<void> {
  const officerName = TEST_LOGINS.security.fullName;
  const startedAt = toDate(startOfToday.subtract({ days: 3 }).add({ hours: 10, minutes: 30 }));
  const endedAt = addMilliseconds(startedAt, 8.4 * MINUTE_MS);
  const rollCall = await insertRollCall(transaction, {
    facilityId: facility.id,
    startedAt,
    startedByName: officerName,
    endedAt,
    endedByName: officerName,
  });

  const entries = await insertOnSiteEntries(transaction, rollCall);
  await updateRollCallRow(transaction, rollCall.id, { entryCount: entries.length });
  for (const [index, { id }] of entries.slice(1).entries()) {
    await updateEntryRow(transaction, id, {
      isSafe: true,
      markedAt: addMilliseconds(startedAt, (index + 2) * MINUTE_MS),
      markedByName: officerName,
    });
  }

  const event = {
    facilityId: facility.id,
    actorName: officerName,
    subjectId: rollCall.id,
    subjectName: facility.name,
  };
  await transaction.insert(auditEvents).values([
    {
      ...event,
      action: "roll_call.start",
      details: { recordCount: entries.length },
      createdAt: startedAt,
    },
    { ...event, action: "roll_call.end", details: { recordCount: 1 }, createdAt: endedAt },
  ]);
}
