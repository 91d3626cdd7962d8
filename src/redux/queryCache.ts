import type { Middleware } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";
import { createTransform } from "redux-persist";
import { type ApiState, baseApi } from "../api/baseApi";
import type { Credentials } from "../api/createApiClient";
import { persistSlice } from "./persistSlice";
import { clearSession } from "./sessionSlice";

/** Android limits an AsyncStorage entry to about 2 MB, and storing the JSON escapes it once more. */
const MAX_PERSISTED_CHARACTER_COUNT = 1_000_000;
const MAX_RETAINED_QUERY_COUNT = 200;
const PERSIST_THROTTLE_MS = 150;

type Queries = ApiState["queries"];

/** The most recently loaded results that fit in MAX_PERSISTED_CHARACTER_COUNT. */
function selectPersistedQueries(queries: Queries): Record<string, unknown> {
  const newestFirst = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    );

  const persistedQueries: Record<string, unknown> = {};
  let remainingCharacterCount = MAX_PERSISTED_CHARACTER_COUNT;
  for (const [cacheKey, query] of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacterCount) continue;
    remainingCharacterCount -= characterCount;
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
    // Rehydration needs the key, but a mutation result can hold the session token.
    createTransform(() => ({}), null, { whitelist: ["mutations"] }),
  ],
});

/** Keeps results for offline use, and erases them when the user or the membership changes. */
export const queryCacheMiddleware: Middleware<object, { api: ApiState; session: Credentials }> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const { api, session } = getState();

    // RTK Query would drop a result that no mounted screen uses, although it is needed offline.
    const isRemoval = baseApi.internalActions.removeQueryResult.match(action);
    if (isRemoval && Object.keys(api.queries).length <= MAX_RETAINED_QUERY_COUNT) return action;

    const result = next(action);
    const hasLeftMembership =
      session.membershipId !== null && session.membershipId !== getState().session.membershipId;
    if (hasLeftMembership || clearSession.match(action)) dispatch(baseApi.util.resetApiState());
    return result;
  };
