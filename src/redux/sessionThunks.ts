import { Image } from "expo-image";
import { buildAuthHeaders } from "../api/createApiClient";
import { type Account, api } from "../api/generated";
import { deleteToken, readToken, writeToken } from "../services/tokenStorage";
import type { AppThunk } from "./rootReducer";
import { clearSession, setToken } from "./sessionSlice";

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const token = await readToken().catch(() => null);
    if (token) dispatch(setToken(token));
  };
}

export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await writeToken(token);
    // A previous user's account is still stored if their token was lost without a sign-out.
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

/** Erases the token and all cached data from this device. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(clearSession());
    await Promise.all([deleteToken(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}

/** Signs out on the device at once, so it works offline, and asks the server to revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const headers = buildAuthHeaders(getState().session);
    await Promise.allSettled([
      dispatch(endSession()),
      apiClient.post("/auth/sign-out", undefined, { headers }),
    ]);
  };
}
