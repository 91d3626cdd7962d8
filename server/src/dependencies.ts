import type { Logger } from "pino";
import type { Clock } from "./clock.js";
import type { ServerConfig } from "./config.js";
import type { Database } from "./db/client.js";
import type { FileGateway } from "./gateways/files/FileGateway.js";
import type { MailGateway } from "./gateways/mail/MailGateway.js";
import type { PushGateway } from "./gateways/push/PushGateway.js";
import type { RealtimeGateway } from "./gateways/realtime/RealtimeGateway.js";
import type { Actor } from "./modules/auth/actor.js";

/** Everything that operations and jobs use. The entry point chooses the implementations. */
export interface Dependencies {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  database: Database;
  fileGateway: FileGateway;
  /** Receives the nightly backup. Without it, none is made. */
  backupGateway?: FileGateway;
  mailGateway: MailGateway;
  pushGateway: PushGateway;
  realtimeGateway: RealtimeGateway;
}

export interface RequestContext<RequestActor = Actor> extends Dependencies {
  actor: RequestActor;
  ipAddress: string;
}
