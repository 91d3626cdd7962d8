import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema } from "../../schemas.js";
import { listOnSiteVisits } from "./listOnSiteVisits.js";
import { liveBoardQuerySchema, onSiteVisitSchema } from "./schemas.js";

export const liveBoardRouter = Router();

defineRoute(
  liveBoardRouter,
  {
    operationId: "listOnSiteVisits",
    method: "get",
    path: "/live-board",
    roles: ["admin", "security"],
    entityTypes: ["visit", "booking", "employee", "location"],
    query: liveBoardQuerySchema,
    response: createPageSchema(onSiteVisitSchema),
  },
  ({ context, query }) => listOnSiteVisits(context, query),
);
