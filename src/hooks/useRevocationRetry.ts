import { useEffect } from "react";
import { selectIsOnline } from "../redux/connectionSlice";
import { useAppSelector } from "../redux/hooks";
import { sendPendingRevocation } from "../services/sessionRevocation";
import { useForegroundTime } from "./useForegroundTime";
import { useServices } from "./useServices";

/** Completes a sign-out that was made while the server was unreachable. */
export function useRevocationRetry(): void {
  const { apiUrl } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const foregroundTime = useForegroundTime();

  useEffect(() => {
    if (isOnline) void sendPendingRevocation(apiUrl);
  }, [apiUrl, foregroundTime, isOnline]);
}
