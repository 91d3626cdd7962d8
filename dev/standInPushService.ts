import { Platform } from "react-native";
import type { PushService } from "../src/services/push/PushService";

/** Expo Go has no remote push. The dev server's FakePushGateway records this token. */
export const standInPushService: PushService = {
  requestPermission: () => Promise.resolve(),
  getDeviceToken: () =>
    Promise.resolve({ token: "dev-token", platform: Platform.OS === "ios" ? "ios" : "android" }),
  unregisterDevice: () => Promise.resolve(),
  addTapListener: () => () => undefined,
};
