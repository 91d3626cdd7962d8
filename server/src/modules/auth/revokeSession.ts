import type { RequestContext } from "../../dependencies.js";
import { getSessionRoom } from "../../gateways/realtime/rooms.js";
import type { UserActor } from "./actor.js";
import { deleteSession } from "./queries.js";

export async function revokeSession({
  actor,
  database,
  realtimeGateway,
}: RequestContext<UserActor>): Promise<void> {
  await deleteSession(database, actor.sessionId);
  realtimeGateway.disconnectRoom(getSessionRoom(actor.sessionId));
}
