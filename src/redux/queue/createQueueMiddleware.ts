import { type Action, createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";
import { baseApi } from "../../api/baseApi";
import { selectIsOnline, setSocketConnected } from "../connectionSlice";
import type { AppDispatch, RootState } from "../rootReducer";
import { attemptRequest } from "./attemptRequest";
import type { QueuedRequest } from "./QueuedRequest";
import { selectJsonRequests, selectUploads } from "./queueSelectors";
import { retryQueue } from "./queueSlice";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends queued requests in order. Uploads and JSON requests do not wait for each other. */
export function createQueueMiddleware(): Middleware<object, RootState, AppDispatch> {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  for (const selectRequests of [selectUploads, selectJsonRequests]) {
    const selectNextRequest = (state: RootState): QueuedRequest | undefined =>
      selectIsOnline(state) ? selectRequests(state).find(({ error }) => !error) : undefined;

    startListening({
      // True when a request is added, finished or removed, and when the user or the network changes.
      predicate: (_action, state, previousState) =>
        selectNextRequest(state)?.id !== selectNextRequest(previousState)?.id,

      effect: async (_action, { cancelActiveListeners, condition, dispatch, getState, signal }) => {
        cancelActiveListeners();
        const request = selectNextRequest(getState());
        if (!request) return;

        for (let retryCount = 0; !signal.aborted; retryCount++) {
          await dispatch(attemptRequest(request, signal));
          await condition(isRetryTrigger, getRetryDelayMs(retryCount));
        }
      },
    });
  }
  return middleware;
}

function getRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

function isRetryTrigger(action: Action): boolean {
  const isReconnection = setSocketConnected.match(action) && action.payload;
  return (
    isReconnection || retryQueue.match(action) || baseApi.internalActions.onFocus.match(action)
  );
}
