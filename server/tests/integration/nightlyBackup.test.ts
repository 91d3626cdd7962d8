import { readdir } from "node:fs/promises";
import { expect, it, vi } from "vitest";
import { DiskFileGateway } from "../../src/gateways/files/DiskFileGateway.js";
import { createNightlyBackup } from "../../src/modules/backup/createNightlyBackup.js";
import { clock, dependencies } from "../support/testServer.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

it("is created by a server process that has BACKUP_DESTINATION", async () => {
  const directory = await createTemporaryDirectory();

  await startServerProcess({ BACKUP_DESTINATION: directory });

  await expect
    .poll(() => readdir(directory, { recursive: true }))
    .toContainEqual(expect.stringMatching(/^nightly-[\d-]+\/manifest\.json$/));
});

it("is created once for each day that starts at 08:00 UTC, also by concurrent jobs", async () => {
  const backupGateway = new DiskFileGateway(await createTemporaryDirectory());
  const writeFile = vi.spyOn(backupGateway, "writeFile");
  const runJob = () => createNightlyBackup({ ...dependencies, backupGateway });

  for (const time of ["2027-01-11T08:00Z", "2027-01-12T07:00Z", "2027-01-12T08:00Z"]) {
    clock.setTime(time);
    await Promise.all([runJob(), runJob()]);
  }

  expect(writeFile.mock.calls.map(([filePath]) => filePath)).toEqual([
    "nightly-2027-01-11/database/000000",
    "nightly-2027-01-11/manifest.json",
    "nightly-2027-01-12/database/000000",
    "nightly-2027-01-12/manifest.json",
  ]);
});
