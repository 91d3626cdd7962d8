import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { createAccessOverride } from "./createAccessOverride.js";
import { selectCurrentOverridePage } from "./queries.js";
import { revokeAccessOverride } from "./revokeAccessOverride.js";
import { accessOverrideSchema, newAccessOverrideSchema } from "./schemas.js";

export const accessOverrideRouter = Router();

defineRoute(
  accessOverrideRouter,
  {
    operationId: "listAccessOverrides",
    method: "get",
    path: "/access-overrides",
    roles: ["admin"],
    entityTypes: ["access_override"],
    query: pageQuerySchema,
    response: createPageSchema(accessOverrideSchema),
  },
  ({ context: { database, actor, clock }, query }) =>
    selectCurrentOverridePage(database, actor, query, clock.getCurrentTime()),
);

defineRoute(
  accessOverrideRouter,
  {
    operationId: "createAccessOverride",
    method: "post",
    path: "/access-overrides",
    roles: ["admin"],
    entityTypes: ["access_override", "visit"],
    body: newAccessOverrideSchema,
    response: accessOverrideSchema,
    status: 201,
  },
  ({ context, body }) => createAccessOverride(context, body),
);

defineRoute(
  accessOverrideRouter,
  {
    operationId: "revokeAccessOverride",
    method: "post",
    path: "/access-overrides/:id/revoke",
    roles: ["admin"],
    entityTypes: ["access_override"],
    params: idParamsSchema,
    response: accessOverrideSchema,
  },
  ({ context, params }) => revokeAccessOverride(context, params.id),
);
