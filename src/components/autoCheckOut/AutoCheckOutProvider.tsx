import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { useListVisitsQuery } from "../../api/generated";
import { useForegroundTime } from "../../hooks/useForegroundTime";
import { useServices } from "../../hooks/useServices";
import { selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
import { selectMembership, selectToken } from "../../redux/sessionSlice";
import type { TrackingStatus } from "../../services/tracking/LocationTracker";
import { reconcileTracking } from "../../services/tracking/reconcileTracking";
import { syncTrackedVisit } from "../../services/tracking/syncTrackedVisit";
import type { VisitReference } from "../../services/tracking/trackedVisitStorage";
import { AutoCheckOutContext } from "./AutoCheckOutContext";

/** A visit cached for longer may have closed since. The limit allows for a trip to Settings. */
const MAX_CACHE_AGE_MS = 2 * 60_000;

/** Keeps location tracking in step with the employee's open visit, whichever screen is shown. */
export function AutoCheckOutProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const foregroundTime = useForegroundTime();
  const openVisit = useOpenVisit(foregroundTime);
  const [status, setStatus] = useState<TrackingStatus>("inactive");
  const [accessRequestCount, setAccessRequestCount] = useState(0);

  useEffect(() => {
    let isLatestRun = true;
    async function updateTracking(): Promise<void> {
      const nextStatus = await reconcileTracking(services, openVisit);
      if (!isLatestRun) return;
      setStatus(nextStatus);
      await syncTrackedVisit(services);
    }

    void updateTracking();
    return () => {
      isLatestRun = false;
    };
  }, [accessRequestCount, foregroundTime, isOnline, openVisit, services]);

  async function requestAccess(): Promise<void> {
    await services.locationTracker.requestAccess();
    setAccessRequestCount((count) => count + 1);
  }

  return <AutoCheckOutContext value={{ status, requestAccess }}>{children}</AutoCheckOutContext>;
}

/** The employee's newest open visit, unless it was already stale at `foregroundTime`. */
function useOpenVisit(foregroundTime: number): VisitReference | undefined {
  const token = useAppSelector(selectToken);
  const membership = useAppSelector(selectMembership);
  const membershipId = token && membership?.role === "employee" ? membership.id : undefined;
  const { currentData, fulfilledTimeStamp = 0 } = useListVisitsQuery(
    { state: ["requested", "granted"], limit: 1 },
    { skip: !membershipId },
  );
  const isStale = foregroundTime - fulfilledTimeStamp > MAX_CACHE_AGE_MS;
  const visitId = isStale ? undefined : currentData?.items[0]?.id;

  return useMemo(
    () => (visitId && membershipId ? { visitId, membershipId } : undefined),
    [membershipId, visitId],
  );
}
