import { eq } from "drizzle-orm";
import type { Database } from "../../db/client.js";
import { pushTokens } from "../../db/schema/pushTokens.js";
import { sessions } from "../../db/schema/users.js";
import { buildGorushRequest } from "./buildGorushRequest.js";
import type { DeviceToken, PushGateway } from "./PushGateway.js";

const RELAY_TIMEOUT_MS = 10_000;

/** Sends through a gorush relay. Without `relayUrl`, tokens are stored and nothing is sent. */
export class RelayPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly relayUrl: string | undefined,
  ) {}

  /** A session has one token, and a token belongs to the session that registered it last. */
  async register(userId: string, deviceToken: DeviceToken): Promise<void> {
    const { sessionId } = deviceToken;
    const values = { ...deviceToken, userId };

    await this.database.transaction(async (transaction) => {
      // The row lock serializes this with a sign-out or another registration of the same session.
      const [session] = await transaction
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for("no key update");
      if (!session) return;

      await transaction.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
      await transaction
        .insert(pushTokens)
        .values(values)
        .onConflictDoUpdate({ target: pushTokens.token, set: values });
    });
  }

  async send(
    userId: string,
    title: string,
    body: string,
    data: Record<string, string>,
  ): Promise<void> {
    if (!this.relayUrl) return;
    const devices = await this.database
      .select()
      .from(pushTokens)
      .where(eq(pushTokens.userId, userId));
    if (devices.length === 0) return;

    const response = await fetch(this.relayUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(buildGorushRequest(devices, { title, body, data })),
      redirect: "error",
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    // An unread body keeps its connection out of the pool.
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Push relay responded with status ${response.status}`);
  }
}
