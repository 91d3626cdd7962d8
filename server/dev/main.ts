import { systemClock } from "../src/clock.js";
import { DiskFileGateway } from "../src/gateways/files/DiskFileGateway.js";
import { SmtpMailGateway } from "../src/gateways/mail/SmtpMailGateway.js";
import { startWorker } from "../src/jobs/startWorker.js";
import { createLogger } from "../src/logger.js";
import { runProcess } from "../src/runProcess.js";
import type { ServerOptions } from "../src/startServer.js";
import { ConsoleMailGateway } from "./ConsoleMailGateway.js";
import { devConfig } from "./devConfig.js";
import { FakePushGateway } from "./FakePushGateway.js";
import { openDevDatabase } from "./openDevDatabase.js";

/** Expo serves the web app on localhost and on this machine's private network address. */
const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|(127|10|172|192)(\.\d+){3})(:\d+)?$/;

const logger = createLogger("warn");
const database = await openDevDatabase(logger);
const { SMTP_URL, MAIL_FROM, STORAGE_DIRECTORY, PORT } = devConfig;

console.log(`Gatewell API: http://localhost:${PORT}`);
if (!SMTP_URL) console.log("Sign-in codes and other mail are printed here.");

const options: ServerOptions = {
  config: devConfig,
  logger,
  database,
  clock: systemClock,
  allowedOrigins: [LOCAL_ORIGIN_PATTERN],
  fileGateway: new DiskFileGateway(STORAGE_DIRECTORY),
  mailGateway: SMTP_URL ? new SmtpMailGateway(SMTP_URL, MAIL_FROM) : new ConsoleMailGateway(),
  pushGateway: new FakePushGateway(),
};
// Jobs stay on the main thread, where they share the stand-ins with the requests.
await runProcess(options, startWorker);
