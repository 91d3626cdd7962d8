import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ApiError } from "../../api/ApiError";
import type { QueuedRequest } from "./QueuedRequest";

interface QueueState {
  /** The requests of every user of this device, oldest first. Signing out keeps them. */
  requests: QueuedRequest[];
  /** From 0 to 1, for the upload that is being sent. */
  progressById: Record<string, number>;
}

const initialState: QueueState = { requests: [], progressById: {} };

export const queueSlice = createSlice({
  name: "queue",
  initialState,
  reducers: {
    setRequests: (state, { payload }: PayloadAction<QueuedRequest[]>) => {
      state.requests = payload;
    },
    addRequest: (state, { payload }: PayloadAction<QueuedRequest>) => {
      state.requests.push(payload);
    },
    removeRequest: (state, { payload: requestId }: PayloadAction<string>) => {
      state.requests = state.requests.filter(({ id }) => id !== requestId);
    },
    setRequestError: (state, { payload }: PayloadAction<{ id: string; error: ApiError }>) => {
      const request = state.requests.find(({ id }) => id === payload.id);
      if (request) request.error = payload.error;
    },
    setProgress: (state, { payload }: PayloadAction<{ id: string; progress: number }>) => {
      state.progressById[payload.id] = payload.progress;
    },
    clearProgress: (state, { payload: requestId }: PayloadAction<string>) => {
      delete state.progressById[requestId];
    },
  },
});

export const {
  setRequests,
  addRequest,
  removeRequest,
  setRequestError,
  setProgress,
  clearProgress,
} = queueSlice.actions;

/** Ends the current backoff delay. */
export const retryQueue = createAction("queue/retryQueue");
