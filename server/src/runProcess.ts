import { once } from "node:events";
import { migrateDatabase } from "./db/migrateDatabase.js";
import { startWorker } from "./jobs/startWorker.js";
import { type ServerOptions, startServer } from "./startServer.js";

/** Migrates the database, then runs the server and the job worker until SIGINT or SIGTERM. */
export async function runProcess(options: ServerOptions): Promise<void> {
  const { database, logger } = options;

  await migrateDatabase(database);
  const server = await startServer(options);
  const worker = await startWorker(server.dependencies);
  logger.info({ port: server.port }, "Server started");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);

  await worker.stop();
  await server.stop();
  await database.$client.end();
  logger.info("Server stopped");
}
