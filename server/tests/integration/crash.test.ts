import { expect, it } from "vitest";
import { documents } from "../../src/db/schema/documents.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { visits } from "../../src/db/schema/visits.js";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { grantVisit, scanLocation } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { fileGateway } from "../support/testServer.js";
import { createConnectedTenant } from "./support/fixtures.js";
import { registerDevice, startPushRelay } from "./support/pushRelay.js";
import { startServerProcess } from "./support/serverProcess.js";

const CLIENT_COUNT = 8;

async function sendWritesUntilFailure(tenant, acknowledgedIds) {
  const { employee, location, security } = tenant;
  for (;;) {
    const { body: visit } = await scanLocation(employee, location).expect(200);
    acknowledgedIds.scans.push(visit.id);
    await grantVisit(security, visit).expect(200);
    acknowledgedIds.grants.push(visit.id);
    await employee.api.post(`/visits/${visit.id}/check-out`).expect(200);
    const { body: document } = await uploadCertificate(tenant).expect(201);
    acknowledgedIds.uploads.push(document.id);
  }
}

/** Returns the IDs of the writes that the server acknowledged before it received SIGKILL. */
async function killDuringWrites() {
  const server = await startServerProcess();
  const tenants = await Promise.all(
    Array.from({ length: CLIENT_COUNT }, () => createConnectedTenant(server)),
  );
  const acknowledgedIds = { scans: [], grants: [], uploads: [] };
  const clients = Promise.allSettled(
    tenants.map((tenant) => sendWritesUntilFailure(tenant, acknowledgedIds)),
  );

  await expect.poll(() => acknowledgedIds.uploads.length).toBeGreaterThan(30);
  await server.stop("SIGKILL");

  for (const { reason } of await clients)
    expect(reason.message).toMatch(/ECONN|EPIPE|socket hang up/);
  return acknowledgedIds;
}

function listSortedValues(rows, key) {
  return rows.map((row) => row[key]).sort();
}

async function listAuditedIds(action) {
  const rows = (await listAuditEvents()).filter((row) => row.action === action);
  return listSortedValues(rows, "subjectId");
}

async function listNotifiedIds(kind) {
  const rows = (await listRows(notifications)).filter((row) => row.kind === kind);
  return listSortedValues(rows, "subjectId");
}

it("keeps every acknowledged scan, each visit with its audit event and alert", async () => {
  const { scans } = await killDuringWrites();

  const visitIds = listSortedValues(await listRows(visits), "id");
  expect(visitIds).toEqual(expect.arrayContaining(scans));
  expect(await listAuditedIds("visit.request")).toEqual(visitIds);
  expect(await listNotifiedIds("entry_request")).toEqual(visitIds);
});

it("keeps every acknowledged decision, each with its audit event", async () => {
  const { grants } = await killDuringWrites();

  const decidedVisits = (await listRows(visits)).filter(({ decidedAt }) => decidedAt);
  const visitIds = listSortedValues(decidedVisits, "id");
  expect(visitIds).toEqual(expect.arrayContaining(grants));
  expect(await listAuditedIds("visit.grant")).toEqual(visitIds);
});

it("keeps every acknowledged upload, each with its file, audit event and alert", async () => {
  const { uploads } = await killDuringWrites();

  const rows = (await listRows(documents)).filter(({ filePath }) =>
    filePath.startsWith("documents/"),
  );
  const documentIds = listSortedValues(rows, "id");
  expect(documentIds).toEqual(expect.arrayContaining(uploads));
  expect(await listAuditedIds("document.upload")).toEqual(documentIds);
  expect(await listNotifiedIds("document_submitted")).toEqual(documentIds);
  for (const { filePath } of rows) expect(await fileGateway.hasFile(filePath)).toBe(true);
});

it("sends the mail that a killed process had locked", async () => {
  const killedServer = await startServerProcess();
  killedServer.mailServer.proxy.setMode("hanging");
  const { admin } = await createConnectedTenant(killedServer);
  await inviteOfficer(admin, "omar@example.com");
  await expect.poll(() => killedServer.mailServer.proxy.connectionCount).toBe(1);
  await killedServer.stop("SIGKILL");

  const { mailServer } = await startServerProcess();

  await expect.poll(() => mailServer.messages).toMatchObject([{ to: "omar@example.com" }]);
});

it("sends the push that a killed process had locked", async () => {
  const relay = await startPushRelay("hanging");
  const killedServer = await startServerProcess({ PUSH_RELAY_URL: relay.url });
  const { employee, location, security } = await createConnectedTenant(killedServer);
  await registerDevice(security);
  const { body: visit } = await scanLocation(employee, location);
  await expect.poll(() => relay.requestCount).toBe(1);
  await killedServer.stop("SIGKILL");
  relay.mode = "accepting";

  await startServerProcess({ PUSH_RELAY_URL: relay.url });

  await expect.poll(() => relay.subjectIds).toEqual([visit.id]);
});
