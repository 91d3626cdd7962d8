import { randomBytes } from "node:crypto";
import { runOnce } from "graphile-worker";
import { inject } from "vitest";
import { buildDatabaseUrl, createDatabaseIfMissing } from "../../dev/databaseAdmin.js";
import { FakePushGateway } from "../../dev/FakePushGateway.js";
import { createDatabase } from "../../src/db/client.js";
import { DiskFileGateway } from "../../src/gateways/files/DiskFileGateway.js";
import { createWorkerOptions } from "../../src/jobs/createWorkerOptions.js";
import { createLogger } from "../../src/logger.js";
import { startServer } from "../../src/startServer.js";
import { FakeClock } from "./FakeClock.js";
import { FakeMailGateway } from "./FakeMailGateway.js";

const databaseName = `${inject("templateName")}_${randomBytes(4).toString("hex")}`;
await createDatabaseIfMissing(databaseName, inject("templateName"));

const logger = createLogger("error");
export const database = createDatabase(buildDatabaseUrl(databaseName), logger);
export const clock = new FakeClock();
export const mailGateway = new FakeMailGateway();
export const pushGateway = new FakePushGateway();
export const fileGateway = new DiskFileGateway(inject("storageDirectory"));

const server = await startServer({
  config: { HOST: "127.0.0.1", PORT: 0, TRUST_PROXY: 0 },
  allowedOrigins: [],
  logger,
  database,
  clock,
  mailGateway,
  pushGateway,
  fileGateway,
});

export const { dependencies } = server;
export const serverUrl = `http://127.0.0.1:${server.port}`;

/** Runs the enqueued jobs that are due, such as mail and push. */
export function runPendingJobs() {
  return runOnce(createWorkerOptions(dependencies));
}
