import { expect, it } from "vitest";
import { facilityEmployees } from "../../src/db/schema/approvals.js";
import { documents } from "../../src/db/schema/documents.js";
import { employees, portraits } from "../../src/db/schema/employees.js";
import { applyFileRetention } from "../../src/modules/retention/applyFileRetention.js";
import { DAY_MS } from "../../src/utils/durations.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { clock, dependencies, fileGateway, runPendingJobs } from "../support/testServer.js";

const RETENTION_PERIOD_MS = 365 * DAY_MS;

function createTenantWithDisabledEmployee() {
  return createTenant({ employee: { disabledAt: clock.getCurrentTime() } });
}

async function runRetentionJob(elapsedMs) {
  clock.advanceTime(elapsedMs);
  await applyFileRetention(dependencies);
  await runPendingJobs();
}

it("deletes the stored files of an employee disabled for 365 days", async () => {
  const { photoId } = await createTenantWithDisabledEmployee();
  const [portrait] = await listRows(portraits);

  await runRetentionJob(RETENTION_PERIOD_MS);

  await expect(fileGateway.readFile(portrait.filePath)).rejects.toThrow();
  await expect(fileGateway.readFile(photoId.filePath)).rejects.toThrow();
});

it("keeps the files until the 365 days have passed", async () => {
  const { photoId } = await createTenantWithDisabledEmployee();

  await runRetentionJob(RETENTION_PERIOD_MS - 1);

  expect(await listRows(documents)).toContainEqual(photoId);
});

it("keeps the files of an enabled employee", async () => {
  const { photoId } = await createTenant();

  await runRetentionJob(2 * RETENTION_PERIOD_MS);

  expect(await listRows(documents)).toContainEqual(photoId);
});

it("keeps the employee's record and name", async () => {
  await createTenantWithDisabledEmployee();

  await runRetentionJob(RETENTION_PERIOD_MS);

  expect(await listRows(employees)).toMatchObject([{ fullName: "Marisol Vega", portraitId: null }]);
});

it("removes the approval that was given for the deleted portrait", async () => {
  await createTenantWithDisabledEmployee();

  await runRetentionJob(RETENTION_PERIOD_MS);

  expect(await listRows(facilityEmployees)).toEqual([]);
});

it("audits the deletion once when the job runs twice", async () => {
  await createTenantWithDisabledEmployee();

  await runRetentionJob(RETENTION_PERIOD_MS);
  await runRetentionJob(DAY_MS);

  expect(await listAuditEvents()).toMatchObject([
    { action: "employee.delete_files", actorUserId: null },
  ]);
});
