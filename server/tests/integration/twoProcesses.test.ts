import { expect, it } from "vitest";
import { enqueueJobs } from "../../src/jobs/enqueueJobs.js";
import { addMilliseconds, DAY_MS } from "../../src/utils/durations.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { createReport } from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVisit, scanLocation } from "../support/fixtures/visits.js";
import { clock, database } from "../support/testServer.js";
import { createConnectedTenant, listMessages, waitForEmptyJobQueue } from "./support/fixtures.js";
import { registerDevice, startPushRelay } from "./support/pushRelay.js";
import { connectMember, openSocket, startServerProcess } from "./support/serverProcess.js";

function startTwoProcesses(variables = {}) {
  return Promise.all([startServerProcess(variables), startServerProcess(variables)]);
}

function listRecipients(servers) {
  return listMessages(servers).map(({ to }) => to);
}

it("emits a scan on one process to a desk connected to the other", async () => {
  const [scanServer, deskServer] = await startTwoProcesses();
  const { employee, location, security } = await createConnectedTenant(scanServer);
  const { received } = await openSocket(deskServer, security);

  const { body: visit } = await scanLocation(employee, location);

  await expect.poll(() => received.entityIds).toContain(visit.id);
});

it("emits a job's change to the sockets of both processes", async () => {
  const servers = await startTwoProcesses();
  const { employee, location, security } = await createConnectedTenant(servers[0]);
  const sockets = await Promise.all(servers.map((server) => openSocket(server, security)));
  const requestedAt = addMilliseconds(clock.getCurrentTime(), -DAY_MS);
  const staleRequest = await createVisit(employee, location, { requestedAt });

  await enqueueJobs(database, { name: "sweep_unanswered_requests" }, [{}]);

  for (const { received } of sockets) {
    await expect.poll(() => received.entityIds).toContain(staleRequest.id);
  }
});

it("closes a removed officer's socket on the other process", async () => {
  const [adminServer, deskServer] = await startTwoProcesses();
  const { admin, security } = await createConnectedTenant(adminServer);
  const { socket } = await openSocket(deskServer, security);

  await admin.api.delete(`/staff/${security.membershipId}`);

  await expect.poll(() => socket.connected).toBe(false);
});

it("sends a scan's push once", async () => {
  const relay = await startPushRelay();
  const [server] = await startTwoProcesses({ PUSH_RELAY_URL: relay.url });
  const { employee, location, security } = await createConnectedTenant(server);
  await registerDevice(security);

  const { body: visit } = await scanLocation(employee, location);

  await waitForEmptyJobQueue();
  expect(relay.subjectIds).toEqual([visit.id]);
});

it("leaves a slow job with the process that is running it", async () => {
  const relay = await startPushRelay("hanging");
  const servers = await startTwoProcesses({ PUSH_RELAY_URL: relay.url });
  const { employee, location, security } = await createConnectedTenant(servers[0]);
  await registerDevice(security);

  await scanLocation(employee, location);

  const readLogs = () => servers.flatMap(({ outputLines }) => outputLines).join();
  await expect.poll(readLogs).toContain("Failed task");
  expect(relay.requestCount).toBe(1);
});

it("sends each of 40 emails once", async () => {
  const servers = await startTwoProcesses();
  const { admin } = await createConnectedTenant(servers[0]);
  const emails = Array.from({ length: 40 }, (_, index) => `officer-${index}@example.com`);

  await Promise.all(
    emails.map((email, index) => inviteOfficer(connectMember(servers[index % 2], admin), email)),
  );

  await waitForEmptyJobQueue();
  expect(listRecipients(servers).sort()).toEqual(emails.sort());
});

it("sends one expiry warning when both processes run the job at start-up", async () => {
  const [expiresOn] = addMilliseconds(new Date(), 20 * DAY_MS)
    .toISOString()
    .split("T");
  const { vendorAdmin } = await createTenant({ insurance: { expiresOn } });

  const servers = await startTwoProcesses();

  await expect.poll(() => listRecipients(servers)).not.toEqual([]);
  await waitForEmptyJobQueue();
  expect(listRecipients(servers)).toEqual([vendorAdmin.email]);
});

it("sends an overdue report once when both processes start", async () => {
  const { admin } = await createFacility();
  clock.advanceTime(-7 * DAY_MS);
  await createReport(admin, { period: "weekly", recipients: ["billing@example.com"] });

  const servers = await startTwoProcesses();

  await expect.poll(() => listRecipients(servers)).not.toEqual([]);
  await waitForEmptyJobQueue();
  expect(listRecipients(servers)).toEqual(["billing@example.com"]);
});
