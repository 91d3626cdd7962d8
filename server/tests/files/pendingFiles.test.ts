import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { commitPendingFile, writePendingFile } from "../../src/modules/files/pendingFiles.js";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { uploadPortrait } from "../support/fixtures/employees.js";
import { SAMPLE_JPEG } from "../support/fixtures/images.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { database, dependencies, fileGateway, runPendingJobs } from "../support/testServer.js";

let tenant;

beforeEach(async () => {
  tenant = await createTenant();
  vi.spyOn(fileGateway, "writeFile");
});

/** Makes every transaction that writes an audit event fail, until the test ends. */
async function rejectAuditEvents() {
  vi.spyOn(dependencies.logger, "error").mockReturnValue();
  await database.execute("alter table audit_events add constraint rejection check (false)");
  onTestFinished(() => database.execute("alter table audit_events drop constraint rejection"));
}

async function runJobsDueInOneHour() {
  await database.execute(`
    select graphile_worker.reschedule_jobs(array[id], run_at - interval '1 hour')
    from graphile_worker.jobs
  `);
  await runPendingJobs();
}

async function countRemainingFiles() {
  const results = await Promise.all(
    fileGateway.writeFile.mock.calls.map(([filePath]) => fileGateway.hasFile(filePath)),
  );
  return results.filter(Boolean).length;
}

describe.each([
  { kind: "document", uploadFile: uploadCertificate, fileCount: 1 },
  {
    kind: "portrait",
    uploadFile: ({ employee }, fields) => uploadPortrait(employee, fields),
    fileCount: 2,
  },
])("a $kind upload", ({ uploadFile, fileCount }) => {
  it("keeps its files once it has committed", async () => {
    await uploadFile(tenant);

    await runJobsDueInOneHour();

    expect(await countRemainingFiles()).toBe(fileCount);
  });

  it("leaves no file when its transaction fails", async () => {
    await rejectAuditEvents();
    await uploadFile(tenant).expect(500);

    await runJobsDueInOneHour();

    expect(fileGateway.writeFile).toHaveBeenCalledTimes(fileCount);
    expect(await countRemainingFiles()).toBe(0);
  });

  it("leaves no second copy when its id is repeated", async () => {
    const id = randomUUID();
    await Promise.all([uploadFile(tenant, { id }), uploadFile(tenant, { id })]);

    await runJobsDueInOneHour();

    expect(await countRemainingFiles()).toBe(fileCount);
  });
});

it("refuses to commit a pending file that was already deleted", async () => {
  await writePendingFile(dependencies, "documents/expired", SAMPLE_JPEG);
  await runJobsDueInOneHour();

  await expect(commitPendingFile(database, "documents/expired")).rejects.toThrow("already started");
});
