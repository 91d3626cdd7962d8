import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../App";
import type { AppServices } from "../src/services/AppServices";
import { registerLocationTask } from "../src/services/tracking/registerLocationTask";
import { DevScanner } from "./DevScanner";
import { foregroundLocationTracker } from "./foregroundLocationTracker";
import { getDevApiUrl } from "./getDevApiUrl";
import { standInPushService } from "./standInPushService";

const services: AppServices = {
  apiUrl: getDevApiUrl(),
  Scanner: DevScanner,
  locationTracker: foregroundLocationTracker,
  pushService: standInPushService,
};

registerLocationTask(services);
registerRootComponent(() => createElement(App, { services }));
