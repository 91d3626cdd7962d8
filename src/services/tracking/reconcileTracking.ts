import type { AppServices } from "../AppServices";
import type { TrackingStatus } from "./LocationTracker";
import { readTrackedVisit, updateTrackedVisit, type VisitReference } from "./trackedVisitStorage";

/**
 * Starts or stops position updates to match the location permission. Tracks `openVisit` if given,
 * and otherwise resumes the stored visit. It needs no network.
 */
export async function reconcileTracking(
  { locationTracker }: AppServices,
  openVisit?: VisitReference,
): Promise<TrackingStatus> {
  const access = await locationTracker.getAccess();
  if (access !== "granted") {
    await locationTracker.stopUpdates();
    return access;
  }

  if (openVisit) await storeVisit(openVisit);
  if (!(await readTrackedVisit())) return "inactive";

  // Android refuses a start from the background; it is repeated on the next foreground.
  await locationTracker.startUpdates().catch(() => undefined);
  return (await locationTracker.hasStartedUpdates()) ? "active" : "inactive";
}

/** Stops position updates and discards the queued fixes. */
export async function stopTracking({ locationTracker }: AppServices): Promise<void> {
  await updateTrackedVisit(() => null);
  await locationTracker.stopUpdates();
}

async function storeVisit(visit: VisitReference): Promise<void> {
  await updateTrackedVisit((current) =>
    current?.visitId === visit.visitId
      ? current
      : { ...visit, lastSampleTimestamp: 0, pendingFixes: [] },
  );
}
