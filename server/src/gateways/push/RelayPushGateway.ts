import { eq } from "drizzle-orm";
import type { Database } from "../../db/client.js";
import { pushTokens } from "../../db/schema/pushTokens.js";
import type { DeviceToken, PushGateway } from "./PushGateway.js";

const GORUSH_PLATFORM_IDS = { ios: 1, android: 2 };
const RELAY_TIMEOUT_MS = 10_000;

/** Sends through a gorush relay. Without `relayUrl`, tokens are stored and nothing is sent. */
export class RelayPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly relayUrl: string | undefined,
  ) {}

  async register(userId: string, deviceToken: DeviceToken): Promise<void> {
    const values = { ...deviceToken, userId };
    await this.database
      .insert(pushTokens)
      .values(values)
      .onConflictDoUpdate({ target: pushTokens.token, set: values });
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

    const notifications = devices.map(({ token, platform }) => ({
      tokens: [token],
      platform: GORUSH_PLATFORM_IDS[platform],
      title,
      message: body,
      data,
    }));
    const response = await fetch(this.relayUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Push relay responded with status ${response.status}`);
  }
}
