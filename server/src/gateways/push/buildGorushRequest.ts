import type { DeviceToken } from "./PushGateway.js";

/** `ios.bundleIdentifier` of the app's app.json, which APNs requires as the topic. */
const IOS_BUNDLE_ID = "app.gatewell";
/** The channel that the app creates before it asks for the notification permission. */
const ANDROID_CHANNEL_ID = "alerts";

interface PushContent {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The body of gorush's `POST /api/push`, with one entry for each platform that has a device. */
export function buildGorushRequest(
  devices: DeviceToken[],
  { title, body, data }: PushContent,
): { notifications: object[] } {
  const sharedFields = { title, message: body, priority: "high", sound: "default" };

  const iosNotification = {
    ...sharedFields,
    platform: 1,
    tokens: listTokens(devices, "ios"),
    // On Android, `topic` would broadcast the message to an FCM topic.
    topic: IOS_BUNDLE_ID,
    push_type: "alert",
    // On iOS, expo-notifications reads a remote notification's data only from the key `body`.
    data: { body: data },
  };
  const androidNotification = {
    ...sharedFields,
    platform: 2,
    tokens: listTokens(devices, "android"),
    android: { priority: "high", notification: { channel_id: ANDROID_CHANNEL_ID } },
    data,
  };

  return {
    notifications: [iosNotification, androidNotification].filter(({ tokens }) => tokens.length > 0),
  };
}

function listTokens(devices: DeviceToken[], platform: DeviceToken["platform"]): string[] {
  return devices.filter((device) => device.platform === platform).map(({ token }) => token);
}
