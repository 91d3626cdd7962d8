import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../App";
import type { AppServices } from "../src/services/AppServices";
import { DevScanner } from "./DevScanner";
import { getDevApiUrl } from "./getDevApiUrl";

const services: AppServices = { apiUrl: getDevApiUrl(), Scanner: DevScanner };

registerRootComponent(() => createElement(App, { services }));
