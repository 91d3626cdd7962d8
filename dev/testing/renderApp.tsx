import { act, renderAsync, screen } from "@testing-library/react-native";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { AppShell } from "../../App";
import { server } from "./server";
import { createTestStore, disposeTestStores } from "./testStore";

/** Renders the whole app from what device storage holds, and signs `account` in if given. */
export async function renderApp({ account, services } = {}) {
  const appStore = await createTestStore({ account, services });
  await renderAsync(<AppShell appStore={appStore} />);
  return appStore;
}

/** Leaves only device storage, so that the next `renderApp` is a cold start. */
export async function closeApp() {
  await screen.unmountAsync();
  await disposeTestStores();
}

/** Closes the app and starts it without a network. */
export async function restartInAirplaneMode() {
  await closeApp();
  server.setReachable(false);
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  return renderApp();
}

export function emitForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener("active")));
}

export function emitNetworkState(networkState) {
  const listeners = addNetworkStateListener.mock.calls.map(([listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(networkState)));
}
