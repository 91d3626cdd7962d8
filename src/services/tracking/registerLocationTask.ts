import type { LocationObject } from "expo-location";
import type { AppServices } from "../AppServices";
import { sampleLocations } from "./sampleLocations";
import { syncTrackedVisit } from "./syncTrackedVisit";
import {
  type PendingFix,
  readTrackedVisit,
  type TrackedVisit,
  updateTrackedVisit,
} from "./trackedVisitStorage";

/** 24 hours of samples. */
const MAX_PENDING_FIX_COUNT = 288;

/** Call at module scope: the system starts the task without rendering the app. */
export function registerLocationTask(services: AppServices): void {
  services.locationTracker.setLocationHandler(async (locations) => {
    if (!(await readTrackedVisit())) return services.locationTracker.stopUpdates();

    const hasNewSample = await updateTrackedVisit(
      (trackedVisit) => trackedVisit && enqueueSamples(trackedVisit, locations),
    );
    if (hasNewSample) await syncTrackedVisit(services);
  });
}

function enqueueSamples(trackedVisit: TrackedVisit, locations: LocationObject[]): TrackedVisit {
  const samples = sampleLocations(locations.filter(isValidFix), trackedVisit.lastSampleTimestamp);
  const lastSample = samples.at(-1);
  if (!lastSample) return trackedVisit;

  const pendingFixes = [...trackedVisit.pendingFixes, ...samples.map(convertToFix)];
  return {
    ...trackedVisit,
    lastSampleTimestamp: lastSample.timestamp,
    pendingFixes: pendingFixes.slice(-MAX_PENDING_FIX_COUNT),
  };
}

/** iOS marks invalid coordinates with a negative accuracy. */
function isValidFix({ coords }: LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function convertToFix({ coords, timestamp }: LocationObject): PendingFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? undefined,
    recordedAt: new Date(timestamp).toISOString(),
  };
}
