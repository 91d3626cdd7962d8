import type { LocationTracker } from "./LocationTracker";

/** A browser reports no position once its tab is hidden, so check-out there is always manual. */
export const backgroundLocationTracker: LocationTracker = {
  getAccess: () => Promise.resolve("unsupported"),
  requestAccess: () => Promise.resolve(),
  setLocationHandler: () => undefined,
  startUpdates: () => Promise.resolve(),
  stopUpdates: () => Promise.resolve(),
  hasStartedUpdates: () => Promise.resolve(false),
};
