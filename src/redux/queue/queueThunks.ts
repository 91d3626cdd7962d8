import { randomUUID } from "expo-crypto";
import type { PickedFile } from "../../services/filePicker";
import { deleteQueuedFile, storeQueuedFile } from "../../services/queuedFiles";
import type { AppThunk, RootState } from "../rootReducer";
import type { JsonRequest, QueuedRequest, QueueEntry, Upload } from "./QueuedRequest";
import { addRequest, removeRequest, setRequests } from "./queueSlice";
import { deleteStoredRequest, listStoredRequests, storeRequest } from "./queueStorage";

export function restoreQueue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(setRequests(await listStoredRequests()));
  };
}

/** Resolves once the upload and a copy of its file are stored on the device. */
export function enqueueUpload(
  upload: Upload,
  { uri, ...file }: PickedFile,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = createQueueEntry(getState());
    await storeQueuedFile(entry.id, uri);
    await dispatch(enqueueRequest({ ...upload, ...entry, file }));
  };
}

/** Resolves once the request is stored on the device. */
export function enqueueJsonRequest(request: JsonRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(enqueueRequest({ ...request, ...createQueueEntry(getState()), kind: "json" }));
  };
}

/** Removes requests and their files. A request that is being sent is aborted. */
export function dequeueRequests(requests: Pick<QueueEntry, "id">[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const { id } of requests) dispatch(removeRequest(id));
    // In the other order, a crash could leave a stored request without its file.
    await Promise.all(requests.map(({ id }) => deleteStoredRequest(id)));
    await Promise.all(requests.map(({ id }) => deleteQueuedFile(id)));
  };
}

function enqueueRequest(request: QueuedRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(addRequest(request));
    await storeRequest(request);
  };
}

function createQueueEntry({ session: { account, membershipId }, queue }: RootState): QueueEntry {
  if (!account || !membershipId)
    throw new Error("Enqueuing requires an account and a membershipId");
  const sequenceNumber = (queue.requests.at(-1)?.sequenceNumber ?? 0) + 1;
  return { id: randomUUID(), sequenceNumber, userId: account.id, membershipId };
}
