import { type CombinedState, createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";
import { baseQuery } from "./baseQuery";

export type ApiState = CombinedState<Record<never, never>, never, "api">;

/** The endpoints are injected by generated.ts. Cached data is shown at once and then refetched. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE && action.key === reducerPath
      ? (action.payload as ApiState | undefined)
      : undefined,
});
