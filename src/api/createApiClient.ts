import { type AxiosInstance, create, getAdapter, isAxiosError } from "axios";
import { createApiError } from "./ApiError";

const SLOW_REQUEST_MS = 15_000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface Credentials {
  token: string | null;
  membershipId: string | null;
}

interface ApiClientOptions {
  baseUrl: string;
  getSession: () => Credentials;
  onUnauthorized?: () => void;
  onForbidden?: () => void;
  onSlowRequest?: () => void;
}

export function buildAuthHeaders({ token, membershipId }: Credentials): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(membershipId && { "X-Membership-Id": membershipId }),
  };
}

/** Its requests reject with an ApiError. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { baseUrl, getSession, onUnauthorized, onForbidden, onSlowRequest } = options;
  const sendRequest = getAdapter(["xhr", "http"]);

  const apiClient = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Arrays are sent as repeated keys: state=requested&state=alarm.
    paramsSerializer: { indexes: null },

    adapter: async (config) => {
      const session = getSession();
      config.headers.set(buildAuthHeaders(session), false);

      // An upload shows its own progress, so it is never reported as slow.
      const slowRequestTimer = config.onUploadProgress
        ? undefined
        : setTimeout(() => onSlowRequest?.(), SLOW_REQUEST_MS);
      try {
        return await sendRequest(config);
      } catch (error) {
        // A late response to a previous user's request must not affect the current user.
        if (isAxiosError(error) && session.token && session.token === getSession().token) {
          if (error.status === 401) onUnauthorized?.();
          if (error.status === 403) onForbidden?.();
        }
        throw error;
      } finally {
        clearTimeout(slowRequestTimer);
      }
    },
  });

  apiClient.interceptors.response.use(null, (error) => Promise.reject(createApiError(error)));
  return apiClient;
}
