import { isConnectionError } from "../../api/ApiError";
import { api, useScanQrCodeMutation, type Visit } from "../../api/generated";
import { useOpenVisitList } from "../../hooks/useOpenVisitList";
import { useRecentPosition } from "./useRecentPosition";

/** Returns a function that sends one scan and resolves with its visit. A scan is never queued. */
export function useScanRequest(): (qrToken: string) => Promise<Visit> {
  const position = useRecentPosition();
  const [scanQrCode] = useScanQrCodeMutation();
  const [listVisits] = api.useLazyListVisitsQuery();
  const earlierVisitIds = useOpenVisitList().currentData?.map(({ id }) => id) ?? [];

  async function findNewOpenVisit(): Promise<Visit | undefined> {
    const { data, isError } = await listVisits({ state: ["requested", "granted"] });
    return isError ? undefined : data?.items.find(({ id }) => !earlierVisitIds.includes(id));
  }

  return async (qrToken) => {
    try {
      return await scanQrCode({ body: { qrToken, position } }).unwrap();
    } catch (error) {
      // The server may have recorded the scan although its response never arrived.
      const visit = isConnectionError(error) ? await findNewOpenVisit() : undefined;
      if (!visit) throw error;
      return visit;
    }
  };
}
