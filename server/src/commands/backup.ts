import { systemClock } from "../clock.js";
import { createBackup } from "../modules/backup/createBackup.js";
import { runBackupCommand } from "./runBackupCommand.js";

await runBackupCommand(async (dependencies) => {
  const timestamp = systemClock.getCurrentTime().toISOString().replaceAll(/[:.]/g, "-");
  const backupName = `manual-${timestamp}`;
  await createBackup(dependencies, backupName);
  console.log(backupName);
});
