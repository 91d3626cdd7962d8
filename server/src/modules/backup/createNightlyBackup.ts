import type { Dependencies } from "../../dependencies.js";
import { addMilliseconds, HOUR_MS } from "../../utils/durations.js";
import { createBackup } from "./createBackup.js";

const BACKUP_HOUR_UTC = 8;

/** Creates the backup that was last due at BACKUP_HOUR_UTC, unless it exists. */
export async function createNightlyBackup(dependencies: Dependencies): Promise<void> {
  const { backupGateway, clock } = dependencies;
  if (!backupGateway) return;

  const shiftedTime = addMilliseconds(clock.getCurrentTime(), -BACKUP_HOUR_UTC * HOUR_MS);
  const [dueDate] = shiftedTime.toISOString().split("T");
  await createBackup({ ...dependencies, backupGateway }, `nightly-${dueDate}`);
}
