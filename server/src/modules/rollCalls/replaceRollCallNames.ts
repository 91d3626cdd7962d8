import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { rollCallEntries, rollCalls } from "../../db/schema/rollCalls.js";

/** Replaces the display name `email` in every roll call column that stores one. */
export async function replaceRollCallNames(
  executor: QueryExecutor,
  email: string,
  name: string,
): Promise<void> {
  await executor
    .update(rollCalls)
    .set({ startedByName: name })
    .where(eq(rollCalls.startedByName, email));
  await executor
    .update(rollCalls)
    .set({ endedByName: name })
    .where(eq(rollCalls.endedByName, email));
  await executor
    .update(rollCallEntries)
    .set({ markedByName: name })
    .where(eq(rollCallEntries.markedByName, email));
}
