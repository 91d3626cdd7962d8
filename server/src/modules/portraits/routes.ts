import { Router } from "express";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { fileResponseSchema } from "../../http/fileResponse.js";
import { idParamsSchema } from "../../schemas.js";
import { employeeSchema } from "../employees/schemas.js";
import { deletePortrait } from "./deletePortrait.js";
import { getPortraitFile } from "./getPortraitFile.js";
import { newPortraitSchema, portraitQuerySchema } from "./schemas.js";
import { uploadPortrait } from "./uploadPortrait.js";

export const portraitRouter = Router();

defineRoute(
  portraitRouter,
  {
    operationId: "getPortraitFile",
    method: "get",
    path: "/portraits/:id",
    roles: ROLES,
    params: idParamsSchema,
    query: portraitQuerySchema,
    response: fileResponseSchema,
  },
  ({ context, params, query }) => getPortraitFile(context, params.id, query),
);

defineRoute(
  portraitRouter,
  {
    operationId: "uploadPortrait",
    method: "put",
    path: "/employees/:id/portrait",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["employee"],
    params: idParamsSchema,
    isMultipart: true,
    body: newPortraitSchema,
    response: employeeSchema,
  },
  ({ context, params, body }) => uploadPortrait(context, params.id, body),
);

defineRoute(
  portraitRouter,
  {
    operationId: "deletePortrait",
    method: "delete",
    path: "/employees/:id/portrait",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["employee"],
    params: idParamsSchema,
    response: employeeSchema,
  },
  ({ context, params }) => deletePortrait(context, params.id),
);
