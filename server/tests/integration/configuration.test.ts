import { expect, it } from "vitest";
import { startServerProcess } from "./support/serverProcess.js";

it.each([
  ["DATABASE_URL", { DATABASE_URL: undefined }],
  ["STORAGE_DIRECTORY", { STORAGE_DIRECTORY: undefined }],
  ["STORAGE_DIRECTORY", { S3_BUCKET: "gatewell" }],
  ["S3_ACCESS_KEY_ID", { STORAGE_DIRECTORY: undefined, S3_BUCKET: "gatewell" }],
  ["S3_ENDPOINT", { BACKUP_DESTINATION: "s3://backups" }],
  ["BACKUP_DESTINATION", { BACKUP_DESTINATION: "ftp://backups" }],
])("exits at start-up and names %s for %o", async (variableName, variables) => {
  await expect(startServerProcess(variables)).rejects.toThrow(
    `Invalid environment variable ${variableName}`,
  );
});
