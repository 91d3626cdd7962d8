import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { createConnectedTenant, waitForEmptyJobQueue } from "./support/fixtures.js";
import { registerDevice, startPushRelay } from "./support/pushRelay.js";
import { startS3Server } from "./support/s3Server.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

/** Exceeds a process's database connections and its job slots. */
const BLOCKED_REQUEST_COUNT = 25;

async function waitForFailedJob(server) {
  await expect.poll(() => server.outputLines.join()).toContain("Failed task");
}

describe.each(["refusing", "hanging"])("a service that is %s", (mode) => {
  it("does not affect a scan", async () => {
    const [s3Server, relay] = await Promise.all([startS3Server(), startPushRelay(mode)]);
    const server = await startServerProcess({
      ...s3Server.storageVariables,
      PUSH_RELAY_URL: relay.url,
    });
    const tenant = await createConnectedTenant(server);
    await registerDevice(tenant.security);
    s3Server.proxy.setMode(mode);
    server.mailServer.proxy.setMode(mode);
    for (let index = 0; index < BLOCKED_REQUEST_COUNT; index++) {
      await inviteOfficer(tenant.admin, `officer-${index}@example.com`);
      // A hanging upload is rejected when the test ends and the process is killed.
      uploadCertificate(tenant).catch(() => undefined);
    }
    await expect.poll(() => s3Server.proxy.connectionCount).toBe(BLOCKED_REQUEST_COUNT);

    const response = await scanLocation(tenant.employee, tenant.location);

    expect(response.body.state).toBe("requested");
  });

  it("SMTP: receives the mail once after it recovers", async () => {
    const server = await startServerProcess();
    const { admin } = await createConnectedTenant(server);
    server.mailServer.proxy.setMode(mode);
    await inviteOfficer(admin, "omar@example.com");
    await waitForFailedJob(server);

    server.mailServer.proxy.setMode("forwarding");

    await waitForEmptyJobQueue();
    expect(server.mailServer.messages).toMatchObject([{ to: "omar@example.com" }]);
  });

  it("push relay: receives the push once after it recovers", async () => {
    const relay = await startPushRelay(mode);
    const server = await startServerProcess({ PUSH_RELAY_URL: relay.url });
    const { employee, location, security } = await createConnectedTenant(server);
    await registerDevice(security);
    const { body: visit } = await scanLocation(employee, location);
    await waitForFailedJob(server);

    relay.mode = "accepting";

    await waitForEmptyJobQueue();
    expect(relay.subjectIds).toEqual([visit.id]);
  });

  it("S3: fails an upload with 503, and stores its retry after it recovers", async () => {
    const { proxy, storageVariables } = await startS3Server();
    const tenant = await createConnectedTenant(await startServerProcess(storageVariables));
    const id = randomUUID();
    proxy.setMode(mode);
    await uploadCertificate(tenant, { id }).expect(503);
    await tenant.vendorAdmin.api.get(`/documents/${id}`).expect(404);

    proxy.setMode("forwarding");
    await uploadCertificate(tenant, { id }).expect(201);

    expect(await tenant.vendorAdmin.api.get(`/documents/${id}/file`)).toMatchObject({
      status: 200,
      type: "image/jpeg",
    });
  });
});

it("fails an upload with 503 when STORAGE_DIRECTORY cannot be written", async () => {
  const regularFile = path.join(await createTemporaryDirectory(), "file");
  await writeFile(regularFile, "");
  const server = await startServerProcess({ STORAGE_DIRECTORY: regularFile });

  const response = await uploadCertificate(await createConnectedTenant(server));

  expect(response).toMatchObject({ status: 503, body: { code: "unavailable" } });
});
