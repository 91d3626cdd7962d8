import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import type { PushData, PushService } from "./PushService";

/** The server names this channel in every Android push. */
const ANDROID_CHANNEL_ID = "alerts";
const PUSH_DATA_KEYS = ["notificationId", "membershipId", "kind", "subjectType", "subjectId"];

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const devicePushService: PushService = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t("device.alertChannelName"),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    // Rejects without a network, and on an Android phone without Google Play services.
    const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (!deviceToken) return null;
    return { token: deviceToken.data, platform: Platform.OS === "ios" ? "ios" : "android" };
  },

  async unregisterDevice() {
    // Either may fail offline. The server also deletes the token when it revokes the session.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      if (!data || !isPushData(data)) return;
      Notifications.clearLastNotificationResponse();
      listener(data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

function isPushData(data: object): data is PushData {
  return PUSH_DATA_KEYS.every((key) => key in data);
}
