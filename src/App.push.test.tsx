import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { buildAccount, buildMembership } from "../dev/records/account";
import { buildPage } from "../dev/records/page";
import { buildOwnRollCallEntry } from "../dev/records/rollCalls";
import { buildVisit } from "../dev/records/visits";
import { waitForRequest } from "../dev/testing/interactions";
import { closeApp, emitForeground, emitNetworkState, renderApp } from "../dev/testing/renderApp";
import { server } from "../dev/testing/server";
import { signOut } from "./redux/sessionThunks";
import { devicePushService } from "./services/push/devicePushService";

jest.mock("expo-device", () => ({ modelName: "Test phone", osVersion: "18.2" }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

// Read before the first test clears the mock's calls.
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

/** Opens as the vendor admin of an account that is also a facility admin and an officer. */
function renderSignedInApp() {
  const memberships = ["vendor_admin", "admin", "security"].map((role) => buildMembership(role));
  return renderApp({
    account: buildAccount({ memberships }),
    services: { pushService: devicePushService },
  });
}

function buildTap(membershipId, kind = "auto_check_out", subjectType = "visit") {
  const data = {
    notificationId: "notification-1",
    membershipId,
    kind,
    subjectType,
    subjectId: "visit-7",
  };
  return { notification: { request: { content: { data } } } };
}

function emitTap(tap) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(async () => listener(tap));
}

it("shows a push that arrives while the app is open", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe("registration", () => {
  it("sends the device token with the device's information", async () => {
    await renderSignedInApp();

    expect((await waitForRequest("registerPushToken")).body).toEqual({
      token: "device-token",
      platform: Platform.OS,
      modelName: "Test phone",
      osVersion: "18.2",
    });
  });

  it("has created the Android channel when it asks for permission", async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    });

    await renderSignedInApp();

    await waitFor(() => expect(channelIds).toEqual(Platform.OS === "android" ? ["alerts"] : []));
  });

  it("is repeated on the next foreground after a failure", async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
    await renderSignedInApp();

    await emitForeground();

    expect((await waitForRequest("registerPushToken")).body.token).toBe("device-token");
  });
});

describe("a tap", () => {
  it("opens the subject", async () => {
    await renderSignedInApp();

    await emitTap(buildTap("vendor_admin-1"));

    expect((await waitForRequest("getVisit")).params).toEqual({ id: "visit-7" });
  });

  it("marks the alert as read", async () => {
    await renderSignedInApp();

    await emitTap(buildTap("vendor_admin-1"));

    expect((await waitForRequest("markNotificationRead")).params).toEqual({ id: "notification-1" });
  });

  it("switches to the membership that the push was sent to", async () => {
    await renderSignedInApp();

    await emitTap(buildTap("admin-1"));

    expect((await waitForRequest("getVisit")).headers["x-membership-id"]).toBe("admin-1");
  });

  it.each(["vendor_admin-1", "admin-1"])("opens from a cold start as %s", async (membershipId) => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTap(membershipId));

    await renderSignedInApp();

    expect((await waitForRequest("getVisit")).headers["x-membership-id"]).toBe(membershipId);
  });

  it("takes an officer to the desk for an entry request", async () => {
    server.setResponse("listVisits", buildPage([buildVisit({ id: "visit-7" })]));
    await renderSignedInApp();
    await emitTap(buildTap("security-1"));
    await waitForRequest("getVisit");

    await emitTap(buildTap("security-1", "entry_request"));

    expect(await screen.findByRole("button", { name: /^Grant/ })).toBeOnTheScreen();
  });

  it("takes an employee from another screen to I’m safe for an evacuation", async () => {
    server.setResponse("listOwnRollCallEntries", buildPage([buildOwnRollCallEntry()]));
    await renderApp({
      account: buildAccount({ memberships: [buildMembership("employee")] }),
      services: { pushService: devicePushService },
    });
    await emitTap(buildTap("employee-1", "document_expiring", "document"));
    await waitForRequest("getDocument");

    await emitTap(buildTap("employee-1", "evacuation", "roll_call"));

    expect(await screen.findByRole("button", { name: "I’m safe" })).toBeOnTheScreen();
  });

  it("is ignored when the push was sent to another user", async () => {
    const { store } = await renderSignedInApp();

    await emitTap(buildTap("membership-of-user-2"));

    expect(store.getState().session.membershipId).toBe("vendor_admin-1");
    expect(screen.queryByLabelText("Back")).toBeNull();
  });
});

describe("sign-out", () => {
  beforeEach(() => server.setResponse("revokeSession"));

  async function signOutOffline() {
    const { store } = await renderSignedInApp();
    server.setReachable(false);
    await emitNetworkState({ isConnected: false });
    await store.dispatch(signOut());
    server.setReachable(true);
  }

  it("invalidates the device token", async () => {
    const { store } = await renderSignedInApp();

    await store.dispatch(signOut());

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it("made offline reaches the server on reconnection", async () => {
    await signOutOffline();

    await emitNetworkState({ isConnected: true });

    const { headers } = await waitForRequest("revokeSession");
    expect(headers.authorization).toBe("Bearer token-of-user-1");
  });

  it("made offline reaches the server after a restart", async () => {
    await signOutOffline();
    await closeApp();

    await renderApp();

    const { headers } = await waitForRequest("revokeSession");
    expect(headers.authorization).toBe("Bearer token-of-user-1");
  });
});
