import { isApiError } from "../api/ApiError";
import { createApiClient } from "../api/createApiClient";
import { deleteToken, readToken, writeToken } from "./tokenStorage";

const STORAGE_KEY = "signedOutToken";

/** Keeps a signed-out session's token until the server has revoked it, and its push token with it. */
export function enqueueRevocation(token: string): Promise<void> {
  return writeToken(token, STORAGE_KEY);
}

export async function sendPendingRevocation(apiUrl: string): Promise<void> {
  const token = await readToken(STORAGE_KEY).catch(() => null);
  if (!token) return;

  // The store's client would treat a 401 for this token as the end of the current session.
  const apiClient = createApiClient({
    baseUrl: apiUrl,
    getSession: () => ({ token, membershipId: null }),
  });
  try {
    await apiClient.post("/auth/sign-out");
  } catch (error) {
    const isAlreadyRevoked = isApiError(error) && error.status === 401;
    if (!isAlreadyRevoked) return;
  }
  await deleteToken(STORAGE_KEY);
}
