import { systemClock } from "./clock.js";
import { productionConfigSchema, readConfig } from "./config.js";
import { createDatabase } from "./db/client.js";
import { createFileGateway, createStorageGateway } from "./gateways/files/createFileGateways.js";
import { SmtpMailGateway } from "./gateways/mail/SmtpMailGateway.js";
import { RelayPushGateway } from "./gateways/push/RelayPushGateway.js";
import { createLogger } from "./logger.js";
import type { ServerOptions } from "./startServer.js";

/** Reads the environment and constructs the real gateways. Each thread has its own. */
export function createProductionOptions(): ServerOptions {
  const config = readConfig(productionConfigSchema);
  const logger = createLogger("info");
  const database = createDatabase(config.DATABASE_URL, logger);

  return {
    config,
    logger,
    database,
    clock: systemClock,
    allowedOrigins: config.WEB_ORIGIN ? [config.WEB_ORIGIN] : [],
    fileGateway: createStorageGateway(config),
    backupGateway: config.BACKUP_DESTINATION
      ? createFileGateway(config.BACKUP_DESTINATION)
      : undefined,
    mailGateway: new SmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: new RelayPushGateway(database, config.PUSH_RELAY_URL),
  };
}
