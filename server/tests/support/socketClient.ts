import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import { getSessionRoom } from "../../src/gateways/realtime/rooms.js";
import { dependencies, serverUrl } from "./testServer.js";

const MARKER_ID = "marker";

/** Connects as a fixture user. Rejects with the server's error code when the socket is refused. */
export async function connectSocket({ token, membershipId, sessionId }) {
  const socket = io(serverUrl, {
    transports: ["websocket"],
    reconnection: false,
    auth: { token, membershipId },
  });
  onTestFinished(() => void socket.close());

  const changes = [];
  socket.on("entity_changed", (change) => changes.push(change));
  const disconnection = new Promise((resolve) => socket.on("disconnect", resolve));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));

  /** Events arrive in order, so every earlier one has been received once a marker event has. */
  async function listChanges() {
    await new Promise((resolve) => {
      socket.on("entity_changed", ({ entityId }) => entityId === MARKER_ID && resolve());
      dependencies.realtimeGateway.emitChange({
        entityType: "account",
        entityId: MARKER_ID,
        rooms: [getSessionRoom(sessionId)],
      });
    });
    return changes.filter(({ entityId }) => entityId !== MARKER_ID);
  }

  return { listChanges, disconnection };
}
