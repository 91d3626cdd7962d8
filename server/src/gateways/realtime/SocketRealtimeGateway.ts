import type { Server as HttpServer } from "node:http";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { ApplicationError } from "../../errors.js";
import type { EntityChange, RealtimeGateway } from "./RealtimeGateway.js";

/** Changes within this interval reach the other processes in one NOTIFY. A roll call emits thousands. */
const PUBLISH_INTERVAL_MS = 20;

interface SocketGatewayOptions {
  pool: Pool;
  logger: Logger;
  /** Returns the rooms for a handshake's `auth` value, or rejects to refuse the socket. */
  resolveRooms: (credentials: unknown) => Promise<string[]>;
}

/** Socket.IO, with PostgreSQL NOTIFY carrying events between server processes. */
export class SocketRealtimeGateway implements RealtimeGateway {
  // WebSocket only: the polling transport would need sticky sessions across processes.
  private readonly socketServer = new Server({ transports: ["websocket"], serveClient: false });
  private readonly unpublishedChanges: EntityChange[] = [];

  constructor({ pool, logger, resolveRooms }: SocketGatewayOptions) {
    const adapterPool = {
      query: pool.query.bind(pool),
      // The adapter calls this only for its listening connection: at start-up and after losing it.
      connect: async (): Promise<PoolClient> => {
        const client = await pool.connect();
        this.closeTransports();
        return client;
      },
    };
    this.socketServer.adapter(
      createAdapter(adapterPool as Pool, {
        errorHandler: (error) => logger.warn({ error }, "Socket adapter failed"),
      }),
    );
    this.socketServer.on("changes", (changes: EntityChange[]) => {
      for (const change of changes) this.emitLocally(change);
    });
    this.socketServer.use((socket, next) => {
      resolveRooms(socket.handshake.auth)
        .then((rooms) => socket.join(rooms))
        .then(
          () => next(),
          (error: unknown) =>
            next(new Error(error instanceof ApplicationError ? error.code : "unavailable")),
        );
    });
  }

  attachServer(httpServer: HttpServer): void {
    this.socketServer.attach(httpServer);
  }

  /** Disconnects every socket and closes the attached HTTP server. */
  async closeServer(): Promise<void> {
    await this.socketServer.close();
    this.publishChanges();
  }

  emitChange(change: EntityChange): void {
    // Socket.IO treats an empty room list as every socket.
    if (change.rooms.length === 0) return;
    this.emitLocally(change);

    if (this.unpublishedChanges.length === 0) {
      setTimeout(() => this.publishChanges(), PUBLISH_INTERVAL_MS);
    }
    this.unpublishedChanges.push(change);
  }

  disconnectRoom(room: string): void {
    this.socketServer.in(room).disconnectSockets(true);
  }

  private emitLocally({ entityType, entityId, rooms }: EntityChange): void {
    this.socketServer.local.to(rooms).emit("entity_changed", { entityType, entityId });
  }

  private publishChanges(): void {
    const changes = this.unpublishedChanges.splice(0);
    if (changes.length > 0) this.socketServer.serverSideEmit("changes", changes);
  }

  /**
   * Makes this process's clients reconnect, so that they are authenticated again and refetch. It
   * covers the events and revocations that other processes sent while this one was not listening.
   */
  private closeTransports(): void {
    for (const socket of this.socketServer.sockets.sockets.values()) socket.conn.close();
  }
}
