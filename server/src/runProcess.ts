import { migrateDatabase } from "./db/migrateDatabase.js";
import type { Dependencies } from "./dependencies.js";
import type { JobWorker } from "./jobs/startWorker.js";
import { type ServerOptions, startServer } from "./startServer.js";
import { SECOND_MS } from "./utils/durations.js";

/** Below the 30 seconds after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Migrates the database, then runs the server and the job worker until SIGINT or SIGTERM. */
export async function runProcess(
  options: ServerOptions,
  startJobWorker: (dependencies: Dependencies) => JobWorker,
): Promise<void> {
  const { database, logger } = options;

  await migrateDatabase(database);
  const server = await startServer(options);
  const worker = startJobWorker(server.dependencies);
  // The listeners stay registered, because under npm a terminal's SIGINT arrives twice.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ port: server.port }, "Server started");

  logger.info({ signal: await stopSignal }, "Server stopping");
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await Promise.all([server.stop(), worker.stop()]);
  await database.$client.end();
  logger.info("Server stopped");
}
