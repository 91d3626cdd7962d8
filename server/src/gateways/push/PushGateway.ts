import type { PushTokenRow } from "../../db/schema/pushTokens.js";

export type DeviceToken = Omit<PushTokenRow, "userId">;

export interface PushGateway {
  register(userId: string, deviceToken: DeviceToken): Promise<void>;
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
