import { shareFile } from "../services/fileSharing";
import { buildFileName } from "../utils/text";
import { useServices } from "./useServices";

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface CsvRequest {
  path: string;
  params?: object;
  /** Becomes the file name. */
  title: string;
}

/** Returns a function that downloads a CSV from the API, then shares it or, in a browser, saves it. */
export function useCsvExport(): (request: CsvRequest) => Promise<void> {
  const { apiClient } = useServices();

  return async ({ path, params, title }) => {
    const response = await apiClient.get<ArrayBuffer>(path, {
      params,
      responseType: "arraybuffer",
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await shareFile(buildFileName(title, "csv"), "text/csv", new Uint8Array(response.data));
  };
}
