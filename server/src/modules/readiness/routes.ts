import { Router } from "express";
import type { EntityType } from "../../gateways/realtime/RealtimeGateway.js";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { getVendorReadiness } from "./getVendorReadiness.js";
import { listReadiness } from "./listReadiness.js";
import { listReadinessTotals } from "./listReadinessTotals.js";
import {
  readinessDateSchema,
  readinessQuerySchema,
  readinessSchema,
  readinessTotalSchema,
  vendorReadinessSchema,
} from "./schemas.js";

const ACCESS_ENTITY_TYPES: EntityType[] = [
  "facility",
  "location",
  "vendor",
  "group",
  "employee",
  "document",
  "access_window",
  "access_override",
];

export const readinessRouter = Router();

defineRoute(
  readinessRouter,
  {
    operationId: "listReadiness",
    method: "get",
    path: "/readiness",
    roles: ["vendor_admin", "employee"],
    entityTypes: [...ACCESS_ENTITY_TYPES, "booking"],
    query: readinessQuerySchema,
    response: createPageSchema(readinessSchema),
  },
  ({ context, query }) => listReadiness(context, query),
);

defineRoute(
  readinessRouter,
  {
    operationId: "listReadinessTotals",
    method: "get",
    path: "/readiness/totals",
    roles: ["vendor_admin"],
    entityTypes: ACCESS_ENTITY_TYPES,
    query: readinessDateSchema,
    response: createPageSchema(readinessTotalSchema),
  },
  ({ context, query }) => listReadinessTotals(context, query.date),
);

defineRoute(
  readinessRouter,
  {
    operationId: "getVendorReadiness",
    method: "get",
    path: "/vendors/:id/readiness",
    roles: ["admin"],
    entityTypes: ACCESS_ENTITY_TYPES,
    params: idParamsSchema,
    response: vendorReadinessSchema,
  },
  ({ context, params }) => getVendorReadiness(context, params.id),
);
