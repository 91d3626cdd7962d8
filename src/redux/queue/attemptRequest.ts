import { type ApiError, isApiError } from "../../api/ApiError";
import { api } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import { showErrorToast, showSuccessToast } from "../../services/toast";
import type { AppThunk } from "../rootReducer";
import type { QueuedRequest } from "./QueuedRequest";
import { setRequestError } from "./queueSlice";
import { isRequestStored, storeRequest } from "./queueStorage";
import { dequeueRequests } from "./queueThunks";
import { sendQueuedRequest } from "./sendQueuedRequest";

/** After a 401, the request waits until its user has signed in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const UPLOAD_ENTITY_TYPES = { document: "document", portrait: "employee" } as const;

/** Sends `request` and records the result. After a temporary failure the queue is unchanged. */
export function attemptRequest(
  request: QueuedRequest,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isUpload = request.kind !== "json";
    try {
      await dispatch(sendQueuedRequest(request, signal));
      if (isUpload) showSuccessToast(i18n.t(`documents.queue.uploaded.${request.kind}`));
    } catch (error) {
      if (!isPermanentError(error)) return;
      // Another browser tab may have sent the request already, and deleted its file.
      if (!(await isRequestStored(request.id))) return dispatch(dequeueRequests([request]));
      showErrorToast(error);
      // A refused upload stays in its membership's list until the user removes or replaces it.
      if (isUpload && error.code !== "membership_not_found") {
        dispatch(setRequestError({ id: request.id, error }));
        return storeRequest({ ...request, error });
      }
    }

    dispatch(
      api.util.invalidateTags(isUpload ? [UPLOAD_ENTITY_TYPES[request.kind]] : request.entityTypes),
    );
    await dispatch(dequeueRequests([request]));
  };
}

function isPermanentError(error: unknown): error is ApiError {
  if (!isApiError(error)) return false;
  if (error.status === null) return error.code === "queued_file_missing";
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
