import type { LocationObject } from "expo-location";

/** Automatic check-out needs `granted`. Every other value is a reason why check-out is manual. */
export type LocationAccess =
  "granted" | "undetermined" | "denied" | "approximate" | "servicesDisabled" | "unsupported";

/** `inactive`: access is granted, but no visit is tracked or the system refused to start updates. */
export type TrackingStatus = "active" | "inactive" | Exclude<LocationAccess, "granted">;

export type LocationHandler = (locations: LocationObject[]) => Promise<void>;

/** The device's source of positions during a visit. */
export interface LocationTracker {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission prompts. */
  requestAccess: () => Promise<void>;
  setLocationHandler: (handler: LocationHandler) => void;
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
  hasStartedUpdates: () => Promise<boolean>;
}
