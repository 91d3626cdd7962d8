import { Image } from "expo-image";
import { type Account, api } from "../api/generated";
import { enqueueRevocation, sendPendingRevocation } from "../services/sessionRevocation";
import { deleteToken, readToken, writeToken } from "../services/tokenStorage";
import { stopTracking } from "../services/tracking/reconcileTracking";
import type { AppThunk } from "./rootReducer";
import { clearSession, setToken } from "./sessionSlice";

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const token = await readToken().catch(() => null);
    if (token) dispatch(setToken(token));
  };
}

export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    // A previous user's visit and account are still stored if their token was lost without a sign-out.
    await stopTracking(services);
    await writeToken(token);
    dispatch(clearSession());
    dispatch(setToken(token));
  };
}

/** Resolves to undefined when the request fails. */
export function refreshAccount(): AppThunk<Promise<Account | undefined>> {
  return async (dispatch) => {
    // A request that is already running may have been answered before the change of interest.
    await dispatch(api.util.getRunningQueryThunk("getAccount", undefined));
    const result = await dispatch(
      api.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    return result.isSuccess ? result.data : undefined;
  };
}

/** Erases the token and all cached data from this device, and stops its tracking and push. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(clearSession());
    // Not awaited: on Android it waits for the network.
    void services.pushService.unregisterDevice();
    await Promise.all([
      deleteToken(),
      stopTracking(services),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  };
}

/** Signs out on the device at once, so it works offline, and asks the server to revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiUrl }) => {
    const { token } = getState().session;
    if (!token) return;

    await Promise.allSettled([enqueueRevocation(token), dispatch(endSession())]);
    await sendPendingRevocation(apiUrl);
  };
}
