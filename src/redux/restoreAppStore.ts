import type { Persistor } from "redux-persist";
import type { AppStore } from "./createAppStore";
import { restoreQueue } from "./queue/queueThunks";
import { restoreSession } from "./sessionThunks";

/** Loads the persisted slices, the queue and then the session token. */
export async function restoreAppStore({ store, persistor }: AppStore): Promise<void> {
  await waitForRehydration(persistor);
  await store.dispatch(restoreQueue());
  await store.dispatch(restoreSession());
}

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfRehydrated(): void {
      if (persistor.getState().bootstrapped) resolve();
    }
    persistor.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();
  });
}
