import { io } from "socket.io-client";
import type { Credentials } from "../api/createApiClient";
import type { EntityType } from "../api/listQueries";

/** Events less than this interval apart are delivered together, so a burst causes one refetch. */
const BATCH_INTERVAL_MS = 90;
const MAX_BATCH_AGE_MS = 250;
const RECONNECT_DELAY_MS = 2000;

interface RealtimeListeners {
  onConnect: () => void;
  onDisconnect: () => void;
  /** The server closed or refused the socket: the session or membership may have changed. */
  onRejection: () => void;
  onChange: (entityTypes: EntityType[]) => void;
}

/** Keeps a socket connected until the returned function is called. */
export function connectRealtime(
  apiUrl: string,
  credentials: Credentials,
  listeners: RealtimeListeners,
): () => void {
  const socket = io(apiUrl, { auth: credentials, transports: ["websocket"], forceNew: true });
  const changedTypes = new Set<EntityType>();
  let batchStartTime = 0;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    batchTimer = undefined;
    listeners.onChange([...changedTypes]);
    changedTypes.clear();
  }

  function handleDisconnect(): void {
    listeners.onDisconnect();
    // Socket.IO retries by itself only while `active`, which a server-side rejection clears.
    if (socket.active) return;
    listeners.onRejection();
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on("connect", listeners.onConnect);
  socket.on("disconnect", handleDisconnect);
  socket.on("connect_error", handleDisconnect);
  socket.on("entity_changed", ({ entityType }: { entityType: EntityType }) => {
    changedTypes.add(entityType);
    if (batchTimer === undefined) batchStartTime = Date.now();
    if (Date.now() - batchStartTime >= MAX_BATCH_AGE_MS) return;
    clearTimeout(batchTimer);
    batchTimer = setTimeout(flushChanges, BATCH_INTERVAL_MS);
  });

  return () => {
    clearTimeout(batchTimer);
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
    listeners.onDisconnect();
  };
}
