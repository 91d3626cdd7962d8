import { clearAllListeners } from "@reduxjs/toolkit";
import { api } from "../../src/api/generated";
import { createAppStore } from "../../src/redux/createAppStore";
import { restoreAppStore } from "../../src/redux/restoreAppStore";
import { refreshAccount, startSession } from "../../src/redux/sessionThunks";
import { server } from "./server";
import { createTestServices } from "./testServices";

const openStores = [];

/** Restores a store from device storage, as an app start does, and signs `account` in if given. */
export async function createTestStore({ account, services } = {}) {
  const appStore = createAppStore({ ...createTestServices(), ...services });
  openStores.push(appStore);
  await restoreAppStore(appStore);

  if (account) {
    server.setResponse("getAccount", account);
    await appStore.store.dispatch(startSession(`token-of-${account.id}`));
    await appStore.store.dispatch(refreshAccount());
  }
  return appStore;
}

export function waitForRunningQueries(store) {
  return Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

/** Writes pending state to device storage and stops the stores, as closing the app does. */
export async function disposeTestStores() {
  for (const { store, persistor } of openStores.splice(0)) {
    store.dispatch(clearAllListeners());
    await persistor.flush();
    persistor.pause();
    store.dispatch(api.util.resetApiState());
  }
}
