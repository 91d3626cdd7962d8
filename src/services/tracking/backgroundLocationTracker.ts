import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { i18n } from "../../i18n/i18n";
import type { LocationAccess, LocationTracker } from "./LocationTracker";
import { SAMPLE_INTERVAL_MS } from "./sampleLocations";

const TASK_NAME = "auto-check-out";

/** iOS produces a fix about every second; in the background they are delivered in batches. */
const BATCH_INTERVAL_MS = 60_000;

export const backgroundLocationTracker: LocationTracker = {
  getAccess,

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.granted && !isApproximate(permission)) {
      await Location.requestBackgroundPermissionsAsync();
    }
  },

  setLocationHandler(handler) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // An error means that no position is available now; updates continue after it.
        if (!error) await handler(data.locations);
      },
    );
  },

  startUpdates() {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: SAMPLE_INTERVAL_MS,
      deferredUpdatesInterval: BATCH_INTERVAL_MS,
      // Without these two, a phone that stops moving outside the site never reports a second fix.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t("device.trackingTitle"),
        notificationBody: i18n.t("device.trackingMessage"),
      },
    });
  },

  async stopUpdates() {
    if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  hasStartedUpdates,
};

async function getAccess(): Promise<LocationAccess> {
  const foregroundPermission = await Location.getForegroundPermissionsAsync();
  if (!foregroundPermission.granted) return foregroundPermission.status;
  if (isApproximate(foregroundPermission)) return "approximate";

  const backgroundPermission = await Location.getBackgroundPermissionsAsync();
  if (!backgroundPermission.granted) return backgroundPermission.status;
  return (await Location.hasServicesEnabledAsync()) ? "granted" : "servicesDisabled";
}

function isApproximate({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse";
}

function hasStartedUpdates(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}
