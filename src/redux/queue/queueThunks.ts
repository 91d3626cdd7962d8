import { randomUUID } from "expo-crypto";
import type { PickedFile } from "../../services/filePicker";
import { deleteQueuedFile, storeQueuedFile } from "../../services/queuedFiles";
import type { AppThunk, RootState } from "../rootReducer";
import type { JsonRequest, QueueEntry, Upload } from "./QueuedRequest";
import { addRequest, removeRequest } from "./queueSlice";

/** Resolves once the upload and a copy of its file are stored on the device. */
export function enqueueUpload(
  upload: Upload,
  { uri, ...file }: PickedFile,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    const entry = createQueueEntry(getState());
    await storeQueuedFile(entry.id, uri);
    dispatch(addRequest({ ...upload, ...entry, file }));
    await flushStorage();
  };
}

/** Resolves once the request is stored on the device. */
export function enqueueJsonRequest(request: JsonRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    dispatch(addRequest({ ...request, ...createQueueEntry(getState()), kind: "json" }));
    await flushStorage();
  };
}

/** Removes requests and their files. A request that is being sent is aborted. */
export function dequeueRequests(requests: Pick<QueueEntry, "id">[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    for (const { id } of requests) dispatch(removeRequest(id));
    // In the other order, a crash could leave a stored request without its file.
    await flushStorage();
    await Promise.all(requests.map(({ id }) => deleteQueuedFile(id)));
  };
}

function createQueueEntry({ session: { account, membershipId } }: RootState): QueueEntry {
  if (!account || !membershipId)
    throw new Error("Enqueuing requires an account and a membershipId");
  return { id: randomUUID(), userId: account.id, membershipId };
}
