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

interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Refuses new connections and resolves once the requests in progress are answered. */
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

  function stop(): Promise<void> {
    // A proxy could otherwise keep a closed server running by reusing a keep-alive connection.
    httpServer.prependListener("request", (_request, response) => {
      response.setHeader("Connection", "close");
    });
    return realtimeGateway.closeServer();
  }

  const { port } = httpServer.address() as AddressInfo;
  return { port, dependencies, stop };
}
