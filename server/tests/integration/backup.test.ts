import { randomBytes } from "node:crypto";
import { readdir, truncate } from "node:fs/promises";
import path from "node:path";
import { beforeEach, expect, it } from "vitest";
import { socketIoAttachments } from "../../src/db/schema/infrastructure.js";
import { isBackupRunning } from "../../src/modules/backup/queries.js";
import { deleteStoredFile } from "../../src/modules/files/deleteStoredFile.js";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { uploadPortrait } from "../support/fixtures/employees.js";
import { SAMPLE_JPEG } from "../support/fixtures/images.js";
import { createPdf } from "../support/fixtures/pdfs.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { insertRow } from "../support/rows.js";
import { database, dependencies, fileGateway } from "../support/testServer.js";
import { createRestoreTarget, readAllData, runBackup, runRestore } from "./support/backups.js";
import { BUCKET, startS3Server } from "./support/s3Server.js";
import { connectMember, startServerProcess } from "./support/serverProcess.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

let destination;
let target;

beforeEach(async () => {
  destination = await createDirectoryDestination();
  target = await createRestoreTarget();
});

function restoreToTarget(backupName) {
  return runRestore(backupName, { ...destination, ...target.variables });
}

async function createActiveTenant() {
  const tenant = await createTenant();
  const { employee, location } = tenant;
  await scanLocation(employee, location).expect(200);
  await uploadCertificate(tenant, { content: await createPdf() }).expect(201);
  await uploadPortrait(employee).expect(200);
  return tenant;
}

async function createDirectoryDestination() {
  return { BACKUP_DESTINATION: await createTemporaryDirectory() };
}

async function createBucketDestination() {
  const { connectionVariables } = await startS3Server();
  return { ...connectionVariables, BACKUP_DESTINATION: `s3://${BUCKET}/backups` };
}

it.each([
  ["directory", createDirectoryDestination],
  ["bucket", createBucketDestination],
])("restores every row and file from a %s", async (_destinationKind, createDestination) => {
  await createActiveTenant();
  destination = await createDestination();

  await restoreToTarget(await runBackup(destination));

  expect(await readAllData(target)).toEqual(await readAllData(dependencies));
});

it("restores a database whose dump has several parts", async () => {
  const payload = randomBytes(20 * 1024 * 1024);
  await insertRow(socketIoAttachments, { payload, createdAt: new Date("2999-01-01") });
  const backupName = await runBackup(destination);

  await restoreToTarget(backupName);

  const [row] = await target.database.select().from(socketIoAttachments);
  expect(row.payload.equals(payload)).toBe(true);
  expect(
    await readdir(path.join(destination.BACKUP_DESTINATION, backupName, "database")),
  ).toHaveLength(2);
});

it("serves a document from S3 storage that was restored from a disk backup", async () => {
  const { admin, insurance } = await createTenant();
  const variables = { ...target.variables, ...(await startS3Server()).storageVariables };
  await runRestore(await runBackup(destination), { ...destination, ...variables });

  const { api } = connectMember(await startServerProcess(variables), admin);

  expect((await api.get(`/documents/${insurance.id}/file`)).body).toEqual(SAMPLE_JPEG);
});

it("holds exactly the files of its rows when uploads continue during the backup", async () => {
  const tenant = await createTenant();
  let isComplete = false;
  const backup = runBackup(destination).finally(() => (isComplete = true));
  while (!isComplete) await uploadCertificate(tenant).expect(201);

  await restoreToTarget(await backup);

  const fileNames = await readdir(path.join(target.variables.STORAGE_DIRECTORY, "documents"));
  const referencedPaths = Object.keys((await readAllData(target)).contentByPath);
  expect(referencedPaths.filter((filePath) => filePath.startsWith("documents/")).sort()).toEqual(
    fileNames.map((fileName) => `documents/${fileName}`).sort(),
  );
});

it("defers a file's deletion while a backup runs", async () => {
  const { photoId } = await createTenant();
  const { proxy, connectionVariables } = await startS3Server();
  proxy.setMode("hanging");
  const backup = runBackup({ ...connectionVariables, BACKUP_DESTINATION: `s3://${BUCKET}` });
  await expect.poll(() => isBackupRunning(database)).toBe(true);

  await expect(deleteStoredFile(dependencies, photoId)).rejects.toThrow("deferred");

  proxy.setMode("forwarding");
  await backup;
});

it("refuses to restore a backup that failed on a missing file", async () => {
  const { photoId } = await createTenant();
  await fileGateway.deleteFile(photoId.filePath);
  await expect(runBackup(destination)).rejects.toThrow(photoId.filePath);
  const [backupName] = await readdir(destination.BACKUP_DESTINATION);

  await expect(restoreToTarget(backupName)).rejects.toThrow("no complete backup");
});

it("refuses to restore into a database that has a table", async () => {
  await createTenant();
  await target.database.execute("create table existing ()");

  await expect(restoreToTarget(await runBackup(destination))).rejects.toThrow(
    "DATABASE_URL must name an empty database",
  );
  expect(await readdir(target.variables.STORAGE_DIRECTORY)).toEqual([]);
});

it.each([
  ["file", ({ filePath }) => `files/${filePath}`],
  ["dump", () => "database/000000"],
])("leaves the database empty when a %s is truncated", async (_partName, getPath) => {
  const { photoId } = await createTenant();
  const backupName = await runBackup(destination);
  await truncate(path.join(destination.BACKUP_DESTINATION, backupName, getPath(photoId)), 100);

  await expect(restoreToTarget(backupName)).rejects.toThrow("Checksum");
  expect((await readAllData(target)).rowsByTable).toEqual({});
});

it("reports the error of pg_restore", async () => {
  await target.database.execute("create schema drizzle");

  await expect(restoreToTarget(await runBackup(destination))).rejects.toThrow(
    'schema "drizzle" already exists',
  );
});
