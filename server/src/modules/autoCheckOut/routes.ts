import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { idParamsSchema } from "../../schemas.js";
import { visitSchema } from "../visits/schemas.js";
import { recordPosition } from "./recordPosition.js";
import { autoCheckOutSettingSchema, positionFixSchema } from "./schemas.js";
import { setAutoCheckOut } from "./setAutoCheckOut.js";

export const autoCheckOutRouter = Router();

defineRoute(
  autoCheckOutRouter,
  {
    operationId: "recordPosition",
    method: "post",
    path: "/visits/:id/position",
    roles: ["employee"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    body: positionFixSchema,
    response: visitSchema,
  },
  ({ context, params, body }) => recordPosition(context, params.id, body),
);

defineRoute(
  autoCheckOutRouter,
  {
    operationId: "setAutoCheckOut",
    method: "put",
    path: "/visits/:id/auto-check-out",
    roles: ["employee"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    body: autoCheckOutSettingSchema,
    response: visitSchema,
  },
  ({ context, params, body }) => setAutoCheckOut(context, params.id, body.isEnabled),
);
