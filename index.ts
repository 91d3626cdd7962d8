import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { CameraScanner } from "./src/components/scanner/CameraScanner";
import type { AppServices } from "./src/services/AppServices";
import { devicePushService } from "./src/services/push/devicePushService";
import { backgroundLocationTracker } from "./src/services/tracking/backgroundLocationTracker";
import { registerLocationTask } from "./src/services/tracking/registerLocationTask";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");

const services: AppServices = {
  apiUrl,
  Scanner: CameraScanner,
  locationTracker: backgroundLocationTracker,
  pushService: devicePushService,
};

registerLocationTask(services);
registerRootComponent(() => createElement(App, { services }));
