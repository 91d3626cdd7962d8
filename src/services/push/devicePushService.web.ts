import type { PushService } from "./PushService";

/** A browser has no device token. Its alerts arrive over the socket, in the Alerts list. */
export const devicePushService: PushService = {
  requestPermission: () => Promise.resolve(),
  getDeviceToken: () => Promise.resolve(null),
  unregisterDevice: () => Promise.resolve(),
  addTapListener: () => () => undefined,
};
