import { Agent } from "node:http";
import { expect, it } from "vitest";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { inviteOfficer } from "../support/fixtures/invitations.js";
import { database } from "../support/testServer.js";
import { createConnectedTenant } from "./support/fixtures.js";
import { startS3Server } from "./support/s3Server.js";
import { openSocket, startServerProcess } from "./support/serverProcess.js";

/** Resolves once the process has handled SIGTERM; `completion` resolves when it exits. */
async function beginShutdown(server) {
  const completion = server.stop("SIGTERM");
  await expect.poll(() => server.outputLines.join()).toContain("Server stopping");
  return { completion };
}

/** Begins a shutdown during an upload, which stays in progress until `finishUpload`. */
async function beginShutdownDuringUpload(agent = new Agent()) {
  const { proxy, storageVariables } = await startS3Server();
  const server = await startServerProcess(storageVariables);
  proxy.setMode("hanging");
  const upload = uploadCertificate(await createConnectedTenant(server))
    .agent(agent)
    .then();
  await expect.poll(() => proxy.connectionCount).toBe(1);

  function finishUpload() {
    proxy.setMode("forwarding");
    return upload;
  }
  return { server, finishUpload, ...(await beginShutdown(server)) };
}

it.each(["SIGTERM", "SIGINT"])("exits with code 0 on %s while a socket is open", async (signal) => {
  const server = await startServerProcess();
  await openSocket(server, (await createConnectedTenant(server)).security);

  expect(await server.stop(signal)).toMatchObject({ exitCode: 0 });
});

it("answers a request in progress before it exits", async () => {
  const { finishUpload, completion } = await beginShutdownDuringUpload();

  expect((await finishUpload()).status).toBe(201);
  expect(await completion).toMatchObject({ exitCode: 0 });
});

it("refuses new connections", async () => {
  const { server, finishUpload } = await beginShutdownDuringUpload();

  await expect(server.api.get("/health")).rejects.toThrow("ECONNREFUSED");

  await finishUpload();
});

it("closes a keep-alive connection that is reused", async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const { server, finishUpload } = await beginShutdownDuringUpload(agent);
  await finishUpload();

  const response = await server.api.get("/health").agent(agent);

  expect(response).toMatchObject({ status: 200, headers: { connection: "close" } });
});

it("completes a job in progress before it exits", async () => {
  const server = await startServerProcess();
  const { proxy, messages } = server.mailServer;
  proxy.setMode("hanging");
  await inviteOfficer((await createConnectedTenant(server)).admin, "omar@example.com");
  await expect.poll(() => proxy.connectionCount).toBe(1);
  const { completion } = await beginShutdown(server);

  proxy.setMode("forwarding");
  await completion;

  const { rows: mailJobs } = await database.execute(
    "select id from graphile_worker.jobs where task_identifier = 'send_mail'",
  );
  expect(messages).toMatchObject([{ to: "omar@example.com" }]);
  expect(mailJobs).toEqual([]);
});
