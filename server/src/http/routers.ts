import type { Router } from "express";
import { accountRouter } from "../modules/account/routes.js";
import { authRouter } from "../modules/auth/routes.js";
import { healthRouter } from "../modules/health/routes.js";
import { locationRouter } from "../modules/locations/routes.js";
import { notificationRouter } from "../modules/notifications/routes.js";

export const routers: Router[] = [
  accountRouter,
  authRouter,
  healthRouter,
  locationRouter,
  notificationRouter,
];
