import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { buildAccount, buildMembership } from "../dev/records/account";
import { buildNotification } from "../dev/records/notifications";
import { buildPage } from "../dev/records/page";
import { pressControl } from "../dev/testing/interactions";
import {
  closeApp,
  emitForeground,
  emitNetworkState,
  renderApp,
  restartInAirplaneMode,
} from "../dev/testing/renderApp";
import { server } from "../dev/testing/server";
import { waitForRunningQueries } from "../dev/testing/testStore";
import { signOut } from "./redux/sessionThunks";
import { deleteToken } from "./services/tokenStorage";

const ALERT_TITLE = "Insurance expires soon";
const ACCOUNT = buildAccount({ memberships: [buildMembership("vendor_admin")] });

function setAlertTitle(title) {
  server.setResponse("listNotifications", buildPage([buildNotification({ title })]));
}

function openAlerts() {
  return pressControl("tab", /Alerts/);
}

async function renderLoadedAlerts() {
  setAlertTitle(ALERT_TITLE);
  const appStore = await renderApp({ account: ACCOUNT });
  await openAlerts();
  await screen.findByText(ALERT_TITLE);
  return appStore;
}

describe("a cold start in airplane mode", () => {
  beforeEach(async () => {
    await renderLoadedAlerts();
    await reopenAlertsOffline();
  });

  async function reopenAlertsOffline() {
    const { store } = await restartInAirplaneMode();
    await openAlerts();
    await waitForRunningQueries(store);
  }

  it("stays signed in and shows the cached list under the banner", async () => {
    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline · showing data from/)).toBeOnTheScreen();
  });

  it("keeps the cache for a second cold start", async () => {
    await reopenAlertsOffline();

    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  it("refreshes the list when the network returns", async () => {
    setAlertTitle("Insurance approved");
    server.setReachable(true);

    await emitNetworkState({ isConnected: true });

    expect(await screen.findByText("Insurance approved")).toBeOnTheScreen();
  });
});

describe("the cache", () => {
  it("is erased from device storage at sign-out", async () => {
    server.setResponse("revokeSession");
    const { store, persistor } = await renderLoadedAlerts();
    await persistor.flush();

    await store.dispatch(signOut());
    await closeApp();

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toContain(ALERT_TITLE);
    expect(storedText).not.toContain(ACCOUNT.email);
  });

  it("is not shown to the next user when the token was lost without a sign-out", async () => {
    await renderLoadedAlerts();
    await closeApp();
    await deleteToken();
    server.setError("listNotifications", 503, { code: "unavailable" });
    await renderApp({ account: { ...ACCOUNT, id: "user-2" } });

    await openAlerts();

    expect(await screen.findByText("This didn’t load")).toBeOnTheScreen();
    expect(screen.queryByText(ALERT_TITLE)).toBeNull();
  });
});

it("signs out when a list is refused with 401", async () => {
  await renderLoadedAlerts();
  server.setError("listNotifications", 401, { code: "unauthenticated" });

  await emitForeground();

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
});

it("stays signed in and shows the cached list when the server responds with 503", async () => {
  await renderLoadedAlerts();
  server.setError("getAccount", 503, { code: "unavailable" });
  server.setError("listNotifications", 503, { code: "unavailable" });

  await emitForeground();

  expect(await screen.findByText(/showing data from/)).toBeOnTheScreen();
  expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
});

it("shows a toast when a list is refused with 403", async () => {
  await renderLoadedAlerts();
  const showToast = jest.spyOn(Toast, "show");
  server.setError("listNotifications", 403, { code: "forbidden" });

  await emitForeground();

  await waitFor(() => expect(showToast).toHaveBeenCalled());
  expect(showToast.mock.lastCall[0].text1).toBe("Your role doesn’t allow this.");
});
