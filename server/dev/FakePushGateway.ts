import type { DeviceToken, PushGateway } from "../src/gateways/push/PushGateway.js";

interface PushMessage {
  userId: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Records registrations and messages in memory. */
export class FakePushGateway implements PushGateway {
  registrations: (DeviceToken & { userId: string })[] = [];
  messages: PushMessage[] = [];

  register(userId: string, deviceToken: DeviceToken): Promise<void> {
    this.registrations.push({ ...deviceToken, userId });
    return Promise.resolve();
  }

  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void> {
    this.messages.push({ userId, title, body, data });
    return Promise.resolve();
  }
}
