import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { registerPushToken } from "./registerPushToken.js";
import { pushTokenInputSchema } from "./schemas.js";

export const pushRouter = Router();

defineRoute(
  pushRouter,
  {
    operationId: "registerPushToken",
    method: "put",
    path: "/me/push-token",
    roles: "authenticated",
    body: pushTokenInputSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, body }) => registerPushToken(context, body),
);
