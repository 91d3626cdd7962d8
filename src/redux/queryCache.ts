import type { Middleware } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";
import { createTransform } from "redux-persist";
import { type ApiState, baseApi } from "../api/baseApi";
import type { Credentials } from "../api/createApiClient";
import { persistSlice } from "./persistSlice";
import { clearSession } from "./sessionSlice";

/** Android limits an AsyncStorage entry to about 2 MB. */
const MAX_PERSISTED_BYTE_COUNT = 1_800_000;
const MAX_RETAINED_RESULT_COUNT = 200;
const PERSIST_THROTTLE_MS = 150;

type Queries = ApiState["queries"];
type QueryEntry = [cacheKey: string, query: Queries[string]];

/** The most recently loaded results, newest first. */
function listRetainedResults(queries: Queries): QueryEntry[] {
  return Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    )
    .slice(0, MAX_RETAINED_RESULT_COUNT);
}

/** redux-persist stores each key's JSON inside another JSON text, which escapes it once more. */
function countStoredBytes(entry: QueryEntry): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(entry))).length;
}

/** The retained results that fit in MAX_PERSISTED_BYTE_COUNT. */
function selectPersistedQueries(queries: Queries): Record<string, unknown> {
  const persistedQueries: Record<string, unknown> = {};
  let remainingByteCount = MAX_PERSISTED_BYTE_COUNT;
  for (const [cacheKey, query] of listRetainedResults(queries)) {
    const byteCount = countStoredBytes([cacheKey, query]);
    if (byteCount > remainingByteCount) continue;
    remainingByteCount -= byteCount;
    persistedQueries[cacheKey] = { ...query, status: QueryStatus.fulfilled, error: undefined };
  }
  return persistedQueries;
}

export const persistedApiReducer = persistSlice<ApiState>(baseApi.reducer, {
  key: baseApi.reducerPath,
  whitelist: ["queries", "provided", "mutations"],
  throttle: PERSIST_THROTTLE_MS,
  // RTK Query merges the stored state itself, in extractRehydrationInfo.
  stateReconciler: false,
  transforms: [
    createTransform(selectPersistedQueries, null, { whitelist: ["queries"] }),
    // Rehydration needs both keys, but not their content: a query provides its tags again when it
    // refetches on mount, and a mutation result can hold the session token.
    createTransform(() => ({ tags: {}, keys: {} }), null, { whitelist: ["provided"] }),
    createTransform(() => ({}), null, { whitelist: ["mutations"] }),
  ],
});

/** RTK Query removes a result that no mounted screen uses, although it is needed offline. */
function isRemovalOfRetainedResult(action: unknown, queries: Queries): boolean {
  return (
    baseApi.internalActions.removeQueryResult.match(action) &&
    listRetainedResults(queries).some(([cacheKey]) => cacheKey === action.payload.queryCacheKey)
  );
}

/** Keeps results for offline use, and erases them when the user or the membership changes. */
export const queryCacheMiddleware: Middleware<object, { api: ApiState; session: Credentials }> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const { api, session } = getState();
    if (isRemovalOfRetainedResult(action, api.queries)) return action;

    const result = next(action);
    const hasLeftMembership =
      session.membershipId !== null && session.membershipId !== getState().session.membershipId;
    if (hasLeftMembership || clearSession.match(action)) dispatch(baseApi.util.resetApiState());
    return result;
  };
