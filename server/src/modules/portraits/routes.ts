import { Router } from "express";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { fileResponseSchema } from "../../http/fileResponse.js";
import { idParamsSchema } from "../../schemas.js";
import { getPortraitFile } from "./getPortraitFile.js";
import { portraitQuerySchema } from "./schemas.js";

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
