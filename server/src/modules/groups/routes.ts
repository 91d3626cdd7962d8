import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { createGroup } from "./createGroup.js";
import { listGroups } from "./listGroups.js";
import { groupChangesSchema, groupQuerySchema, groupSchema, newGroupSchema } from "./schemas.js";
import { updateGroup } from "./updateGroup.js";

export const groupRouter = Router();

defineRoute(
  groupRouter,
  {
    operationId: "listGroups",
    method: "get",
    path: "/groups",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["group", "employee"],
    query: groupQuerySchema,
    response: createPageSchema(groupSchema),
  },
  ({ context, query }) => listGroups(context, query),
);

defineRoute(
  groupRouter,
  {
    operationId: "createGroup",
    method: "post",
    path: "/groups",
    roles: ["vendor_admin"],
    entityTypes: ["group"],
    body: newGroupSchema,
    response: groupSchema,
    status: 201,
  },
  ({ context, body }) => createGroup(context, body),
);

defineRoute(
  groupRouter,
  {
    operationId: "updateGroup",
    method: "patch",
    path: "/groups/:id",
    roles: ["vendor_admin"],
    entityTypes: ["group"],
    params: idParamsSchema,
    body: groupChangesSchema,
    response: groupSchema,
  },
  ({ context, params, body }) => updateGroup(context, params.id, body),
);
