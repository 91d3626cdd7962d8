import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { createAccessWindow, createAccessWindows } from "./createAccessWindows.js";
import { deleteAccessWindow } from "./deleteAccessWindow.js";
import { listAccessWindows } from "./listAccessWindows.js";
import { getAccessWindow } from "./queries.js";
import {
  accessWindowBatchSchema,
  accessWindowChangesSchema,
  accessWindowQuerySchema,
  accessWindowSchema,
  newAccessWindowSchema,
} from "./schemas.js";
import { updateAccessWindow } from "./updateAccessWindow.js";

export const accessWindowRouter = Router();

defineRoute(
  accessWindowRouter,
  {
    operationId: "listAccessWindows",
    method: "get",
    path: "/access-windows",
    roles: ["admin", "vendor_admin", "employee"],
    entityTypes: ["access_window", "location", "facility", "vendor", "employee", "group"],
    query: accessWindowQuerySchema,
    response: createPageSchema(accessWindowSchema),
  },
  ({ context, query }) => listAccessWindows(context, query),
);

defineRoute(
  accessWindowRouter,
  {
    operationId: "createAccessWindow",
    method: "post",
    path: "/access-windows",
    roles: ["admin"],
    entityTypes: ["access_window"],
    body: newAccessWindowSchema,
    response: accessWindowSchema,
    status: 201,
  },
  ({ context, body }) => createAccessWindow(context, body),
);

defineRoute(
  accessWindowRouter,
  {
    operationId: "createAccessWindows",
    method: "post",
    path: "/access-windows/batch",
    roles: ["admin"],
    entityTypes: ["access_window"],
    body: accessWindowBatchSchema,
    response: z.object({ items: z.array(accessWindowSchema) }),
    status: 201,
  },
  async ({ context, body }) => ({ items: await createAccessWindows(context, body) }),
);

defineRoute(
  accessWindowRouter,
  {
    operationId: "getAccessWindow",
    method: "get",
    path: "/access-windows/:id",
    roles: ["admin"],
    entityTypes: ["access_window"],
    params: idParamsSchema,
    response: accessWindowSchema,
  },
  ({ context, params }) => getAccessWindow(context.database, context.actor, params.id),
);

defineRoute(
  accessWindowRouter,
  {
    operationId: "updateAccessWindow",
    method: "patch",
    path: "/access-windows/:id",
    roles: ["admin"],
    entityTypes: ["access_window"],
    params: idParamsSchema,
    body: accessWindowChangesSchema,
    response: accessWindowSchema,
  },
  ({ context, params, body }) => updateAccessWindow(context, params.id, body),
);

defineRoute(
  accessWindowRouter,
  {
    operationId: "deleteAccessWindow",
    method: "delete",
    path: "/access-windows/:id",
    roles: ["admin"],
    entityTypes: ["access_window"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => deleteAccessWindow(context, params.id),
);
