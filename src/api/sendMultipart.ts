import type { AxiosInstance, AxiosRequestConfig } from "axios";

/** Enough for 10 MB at 150 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

interface MultipartRequest extends Pick<
  AxiosRequestConfig,
  "method" | "url" | "headers" | "signal"
> {
  form: FormData;
  /** Receives values from 0 to 1. It may never be called: only the response ends an upload. */
  onProgress?: (progress: number) => void;
}

/** The generated client cannot send multipart bodies. */
export async function sendMultipart<Result>(
  apiClient: AxiosInstance,
  { form, onProgress, ...config }: MultipartRequest,
): Promise<Result> {
  const response = await apiClient.request<Result>({
    ...config,
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    // React Native can report more bytes sent than the total.
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
  return response.data;
}
