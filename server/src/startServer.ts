import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Dependencies } from "./dependencies.js";
import { SocketRealtimeGateway } from "./gateways/realtime/SocketRealtimeGateway.js";
import { createApp } from "./http/createApp.js";
import { authenticateSocket } from "./modules/auth/authenticateSocket.js";

export interface ServerOptions extends Omit<Dependencies, "realtimeGateway"> {
  /** Browser origins that may call the API. */
  allowedOrigins: (string | RegExp)[];
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

/** Serves the HTTP API and the realtime socket on `config.PORT`. */
export async function startServer({
  allowedOrigins,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const realtimeGateway = new SocketRealtimeGateway({
    pool: options.database.$client,
    logger: options.logger,
    resolveRooms: (credentials) => authenticateSocket(options, credentials),
  });
  const dependencies: Dependencies = { ...options, realtimeGateway };

  const httpServer = createServer(createApp(dependencies, allowedOrigins));
  realtimeGateway.attachServer(httpServer);
  httpServer.listen(options.config.PORT, options.config.HOST);
  await once(httpServer, "listening");

  const { port } = httpServer.address() as AddressInfo;
  return { port, dependencies, stop: () => realtimeGateway.closeServer() };
}
