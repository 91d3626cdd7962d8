import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../rootReducer";

/** The requests of the signed-in user. */
export const selectUserRequests = createSelector(
  (state: RootState) => state.queue.requests,
  ({ session }: RootState) => (session.token ? session.account?.id : undefined),
  (requests, userId) => requests.filter((request) => request.userId === userId),
);

export const selectUploads = createSelector(selectUserRequests, (requests) =>
  requests.filter((request) => request.kind !== "json"),
);

export const selectJsonRequests = createSelector(selectUserRequests, (requests) =>
  requests.filter((request) => request.kind === "json"),
);

/** Undefined unless the upload is being sent. */
export function selectUploadProgress(state: RootState, requestId: string): number | undefined {
  return state.queue.progressById[requestId];
}
