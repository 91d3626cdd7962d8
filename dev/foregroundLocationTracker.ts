import * as Location from "expo-location";
import type { LocationHandler, LocationTracker } from "../src/services/tracking/LocationTracker";

/** A laptop's position watcher fires only on movement, so the position is polled instead. */
const POLL_INTERVAL_MS = 30_000;
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

let handleLocations: LocationHandler | undefined;
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** For Expo Go and browsers, which lack background location. Works only while the app is open. */
export const foregroundLocationTracker: LocationTracker = {
  async getAccess() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },
  setLocationHandler(handler) {
    handleLocations = handler;
  },
  async startUpdates() {
    pollTimer ??= setInterval(() => reportPosition().catch(console.warn), POLL_INTERVAL_MS);
  },
  async stopUpdates() {
    clearInterval(pollTimer);
    pollTimer = undefined;
  },
  async hasStartedUpdates() {
    return pollTimer !== undefined;
  },
};

async function reportPosition(): Promise<void> {
  await handleLocations?.([await Location.getCurrentPositionAsync(POSITION_OPTIONS)]);
}
