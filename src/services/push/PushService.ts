import type { Notification, PushTokenInput } from "../../api/generated";

/** The `data` of every push that the server sends. */
export interface PushData extends Pick<Notification, "kind" | "subjectType" | "subjectId"> {
  notificationId: string;
  membershipId: string;
}

export type DeviceToken = Pick<PushTokenInput, "token" | "platform">;

export interface PushService {
  requestPermission: () => Promise<void>;
  /** Resolves to null when the device cannot receive push at the moment. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  /** Removes delivered notifications and invalidates the device token. */
  unregisterDevice: () => Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes the listener. */
  addTapListener: (listener: (data: PushData) => void) => () => void;
}
