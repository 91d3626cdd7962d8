import type { ApiError } from "../../api/ApiError";
import { buildAuthHeaders } from "../../api/createApiClient";
import { sendMultipart } from "../../api/sendMultipart";
import { findQueuedFileUri } from "../../services/queuedFiles";
import { buildUploadForm } from "../../services/uploadForm";
import type { AppThunk } from "../rootReducer";
import type { QueuedRequest, QueuedUpload } from "./QueuedRequest";
import { clearProgress, setProgress } from "./queueSlice";

interface SendOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Sends a request of the signed-in user once, as the membership that enqueued it. */
export function sendQueuedRequest(
  request: QueuedRequest,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    // Read before any await, after which another user could be signed in.
    const { token } = getState().session;
    const options = {
      headers: buildAuthHeaders({ token, membershipId: request.membershipId }),
      signal,
    };
    if (request.kind !== "json") return dispatch(sendUpload(request, options));

    const { method, url, body } = request;
    await apiClient.request({ ...options, method, url, data: body });
  };
}

function sendUpload(upload: QueuedUpload, options: SendOptions): AppThunk<Promise<void>> {
  const { id, ownerId } = upload;
  const { fields, ...route } =
    upload.kind === "document"
      ? { method: "POST", url: "/documents", fields: { ...upload.fields, id, ownerId } }
      : { method: "PUT", url: `/employees/${ownerId}/portrait`, fields: { id } };

  return async (dispatch, _getState, { apiClient }) => {
    dispatch(setProgress({ id, progress: 0 }));
    try {
      const form = await buildUploadForm(
        { ...upload.file, uri: await getQueuedFileUri(id) },
        fields,
      );
      await sendMultipart(apiClient, {
        ...options,
        ...route,
        form,
        onProgress: (progress) => dispatch(setProgress({ id, progress })),
      });
    } finally {
      dispatch(clearProgress(id));
    }
  };
}

async function getQueuedFileUri(requestId: string): Promise<string> {
  const uri = await findQueuedFileUri(requestId);
  if (uri) return uri;
  throw {
    status: null,
    code: "queued_file_missing",
    message: `Request ${requestId} has no stored file`,
  } satisfies ApiError;
}
