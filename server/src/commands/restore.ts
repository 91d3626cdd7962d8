import { restoreBackup } from "../modules/backup/restoreBackup.js";
import { runBackupCommand } from "./runBackupCommand.js";

await runBackupCommand(async (dependencies) => {
  const backupName = process.argv[2];
  if (!backupName) throw new Error("Usage: npm run restore -- <backup name>");
  await restoreBackup(dependencies, backupName);
  console.log(`Restored ${backupName}`);
});
