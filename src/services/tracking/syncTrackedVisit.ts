import type { AxiosInstance } from "axios";
import type { ApiError } from "../../api/ApiError";
import { createApiClient } from "../../api/createApiClient";
import type { Visit } from "../../api/generated";
import type { AppServices } from "../AppServices";
import { readToken } from "../tokenStorage";
import type { LocationTracker } from "./LocationTracker";
import {
  type PendingFix,
  readTrackedVisit,
  type TrackedVisit,
  updateTrackedVisit,
} from "./trackedVisitStorage";

/** The session, the membership or the visit no longer exists. */
const ACCESS_LOST_STATUSES: (number | null)[] = [401, 403, 404];

/** Sends the queued fixes, and stops tracking once the visit is closed. A failure keeps the queue. */
export async function syncTrackedVisit({ apiUrl, locationTracker }: AppServices): Promise<void> {
  // Sign-in deletes the tracked visit before it stores its token. Reading in the opposite order
  // therefore never pairs a new user's token with the previous user's visit.
  const [tokenResult] = await Promise.allSettled([readToken()]);
  const trackedVisit = await readTrackedVisit();
  if (!trackedVisit || tokenResult.status === "rejected") return;

  const token = tokenResult.value;
  const { visitId, membershipId } = trackedVisit;
  if (!token) return stopTrackingVisit(locationTracker, visitId);

  const apiClient = createApiClient({
    baseUrl: apiUrl,
    getSession: () => ({ token, membershipId }),
  });
  const isEnabled = await locationTracker.hasStartedUpdates();
  const isOpen = await reportTracking(apiClient, trackedVisit, isEnabled).catch(
    (error: ApiError) => !ACCESS_LOST_STATUSES.includes(error.status),
  );
  if (!isOpen) await stopTrackingVisit(locationTracker, visitId);
}

/** Resolves to whether the visit is still open. */
async function reportTracking(
  apiClient: AxiosInstance,
  { visitId, pendingFixes }: TrackedVisit,
  isEnabled: boolean,
): Promise<boolean> {
  // A locked phone learns only here that the visit was granted or closed.
  const { data: visit } = await apiClient.get<Visit>(`/visits/${visitId}`);
  if (visit.state !== "requested" && visit.state !== "granted") return false;

  if (visit.isAutoCheckOutEnabled !== isEnabled) {
    await apiClient.put(`/visits/${visitId}/auto-check-out`, { isEnabled });
  }
  if (!visit.decidedAt) return true;

  for (const fix of pendingFixes) {
    if (Date.parse(fix.recordedAt) >= Date.parse(visit.decidedAt)) {
      const response = await apiClient.post<Visit>(`/visits/${visitId}/position`, fix);
      if (response.data.state !== "granted") return false;
    }
    await dequeueFix(fix);
  }
  return true;
}

async function dequeueFix({ recordedAt }: PendingFix): Promise<void> {
  await updateTrackedVisit(
    (current) =>
      current && {
        ...current,
        pendingFixes: current.pendingFixes.filter((fix) => fix.recordedAt !== recordedAt),
      },
  );
}

/** Does nothing when a newer visit has replaced `visitId` in the meantime. */
async function stopTrackingVisit(locationTracker: LocationTracker, visitId: string): Promise<void> {
  const wasDeleted = await updateTrackedVisit((current) =>
    current?.visitId === visitId ? null : current,
  );
  if (wasDeleted) await locationTracker.stopUpdates();
}
