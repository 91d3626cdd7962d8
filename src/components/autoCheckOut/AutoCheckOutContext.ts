import { createContext } from "react";
import type { TrackingStatus } from "../../services/tracking/LocationTracker";

interface AutoCheckOut {
  status: TrackingStatus;
  /** Shows the system's permission prompts, and starts tracking if they are accepted. */
  requestAccess: () => Promise<void>;
}

export const AutoCheckOutContext = createContext<AutoCheckOut>({
  status: "inactive",
  requestAccess: () => Promise.resolve(),
});
