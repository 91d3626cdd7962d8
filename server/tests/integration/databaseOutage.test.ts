import { setTimeout } from "node:timers/promises";
import { beforeEach, expect, it, onTestFinished } from "vitest";
import { createDatabase } from "../../src/db/client.js";
import { createLogger } from "../../src/logger.js";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { createConnectedTenant } from "./support/fixtures.js";
import { databaseUrl, openSocket, startServerProcess } from "./support/serverProcess.js";
import { startTcpProxy } from "./support/tcpProxy.js";

const OUTAGE_MS = 10_000;
const REQUEST_INTERVAL_MS = 200;
let proxy;

beforeEach(async () => {
  proxy = await startTcpProxy(databaseUrl, 5432);
  return proxy.stop;
});

function startProxiedProcess() {
  return startServerProcess({ DATABASE_URL: proxy.url });
}

/** Returns the distinct statuses of the scans sent during an outage of OUTAGE_MS. */
async function scanDuringOutage(mode, { employee, location }) {
  const statuses = [];
  proxy.setMode(mode);
  for (let elapsedMs = 0; elapsedMs < OUTAGE_MS; elapsedMs += REQUEST_INTERVAL_MS) {
    statuses.push(scanLocation(employee, location).then(({ status }) => status));
    await setTimeout(REQUEST_INTERVAL_MS);
  }
  proxy.setMode("forwarding");
  return new Set(await Promise.all(statuses));
}

it("responds with 503 while connections are refused for 10 s, then accepts the same token", async () => {
  const tenant = await createConnectedTenant(await startProxiedProcess());

  const statuses = await scanDuringOutage("refusing", tenant);

  expect(statuses).toEqual(new Set([503]));
  expect((await scanLocation(tenant.employee, tenant.location)).body.state).toBe("requested");
});

it("completes each request or responds with 503 when the database hangs for 10 s", async () => {
  const tenant = await createConnectedTenant(await startProxiedProcess());

  const statuses = await scanDuringOutage("hanging", tenant);

  expect(statuses).toEqual(new Set([200, 503]));
});

it("fails the health check with 503 when the database port is closed", async () => {
  const server = await startProxiedProcess();

  proxy.stop();

  expect(await server.api.get("/health")).toMatchObject({
    status: 503,
    body: { code: "unavailable" },
  });
});

it("reconnects a desk's socket after an outage and delivers another process's events", async () => {
  const [scanServer, deskServer] = await Promise.all([
    startProxiedProcess(),
    startProxiedProcess(),
  ]);
  const tenant = await createConnectedTenant(scanServer);
  const { received } = await openSocket(deskServer, tenant.security);
  await scanDuringOutage("refusing", tenant);
  await expect.poll(() => received.connectionCount).toBe(2);

  const { body: visit } = await scanLocation(tenant.employee, tenant.location);

  await expect.poll(() => received.entityIds).toContain(visit.id);
});

it("retries a job whose failure could not be stored during an outage", async () => {
  const server = await startProxiedProcess();
  const { mailServer } = server;
  const { admin } = await createConnectedTenant(server);
  mailServer.proxy.setMode("hanging");
  await inviteOfficer(admin, "omar@example.com");
  await expect.poll(() => mailServer.proxy.connectionCount).toBe(1);
  proxy.setMode("refusing");
  mailServer.proxy.setMode("refusing");
  await expect.poll(() => server.outputLines.join()).toContain("Job runner failed");

  mailServer.proxy.setMode("forwarding");
  proxy.setMode("forwarding");

  await expect.poll(() => mailServer.messages).toMatchObject([{ to: "omar@example.com" }]);
});

it("frees the pool slot of a transaction whose connection ends at `begin`", async () => {
  const database = createDatabase(proxy.url, createLogger("silent"));
  onTestFinished(() => database.$client.end());
  await database.execute("select 1");

  proxy.setMode("refusing");

  await expect(database.transaction(async () => undefined)).rejects.toThrow("begin");
  await expect.poll(() => database.$client.totalCount).toBe(0);
});
