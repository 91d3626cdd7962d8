import type { ComponentType } from "react";
import type { PushService } from "./push/PushService";
import type { ScannerProps } from "./ScannerProps";
import type { LocationTracker } from "./tracking/LocationTracker";

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  Scanner: ComponentType<ScannerProps>;
  locationTracker: LocationTracker;
  pushService: PushService;
}
