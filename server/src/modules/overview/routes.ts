import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { getOverview } from "./getOverview.js";
import { overviewQuerySchema, overviewSchema } from "./schemas.js";

export const overviewRouter = Router();

defineRoute(
  overviewRouter,
  {
    operationId: "getOverview",
    method: "get",
    path: "/overview",
    roles: ["admin", "security"],
    entityTypes: [
      "visit",
      "facility",
      "location",
      "staff",
      "vendor",
      "employee",
      "document",
      "access_window",
    ],
    query: overviewQuerySchema,
    response: overviewSchema,
  },
  ({ context, query }) => getOverview(context, query.locationId),
);
