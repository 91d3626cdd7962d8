import type { BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { AxiosInstance } from "axios";

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

/** Sends RTK Query requests through the axios client in the store's thunk argument. */
export const baseQuery: BaseQueryFn<ApiRequest> = async (
  { url, method, params, body },
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: AxiosInstance };
  try {
    const response = await apiClient.request({ url, method, params, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error };
  }
};
