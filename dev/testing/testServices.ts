import { CameraScanner } from "../../src/components/scanner/CameraScanner";
import type { AppServices } from "../../src/services/AppServices";
import { backgroundLocationTracker as browserLocationTracker } from "../../src/services/tracking/backgroundLocationTracker.web";
import { standInPushService } from "../standInPushService";
import { server } from "./server";

/** Tests of tracking and push pass the phone's services instead. */
export function createTestServices(): AppServices {
  return {
    apiUrl: server.url,
    Scanner: CameraScanner,
    locationTracker: browserLocationTracker,
    pushService: standInPushService,
  };
}
