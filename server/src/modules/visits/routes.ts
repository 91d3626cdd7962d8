import { Router } from "express";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { askAdmin } from "./askAdmin.js";
import { cancelVisit } from "./cancelVisit.js";
import { checkInByName } from "./checkInByName.js";
import { checkOutVisit } from "./checkOutVisit.js";
import { decideVisit } from "./decideVisit.js";
import { getVisit } from "./getVisit.js";
import { listVisits } from "./listVisits.js";
import { recordScan } from "./recordScan.js";
import {
  decisionSchema,
  newVisitSchema,
  scanSchema,
  visitQuerySchema,
  visitSchema,
} from "./schemas.js";

export const visitRouter = Router();

defineRoute(
  visitRouter,
  {
    operationId: "listVisits",
    method: "get",
    path: "/visits",
    roles: ROLES,
    entityTypes: ["visit", "booking", "employee", "location"],
    query: visitQuerySchema,
    response: createPageSchema(visitSchema),
  },
  ({ context, query }) => listVisits(context, query),
);

defineRoute(
  visitRouter,
  {
    operationId: "scanQrCode",
    method: "post",
    path: "/visits/scan",
    roles: ["employee"],
    entityTypes: ["visit"],
    body: scanSchema,
    response: visitSchema,
  },
  ({ context, body }) => recordScan(context, body),
);

defineRoute(
  visitRouter,
  {
    operationId: "checkInByName",
    method: "post",
    path: "/visits",
    roles: ["admin", "security"],
    entityTypes: ["visit"],
    body: newVisitSchema,
    response: visitSchema,
  },
  ({ context, body }) => checkInByName(context, body),
);

defineRoute(
  visitRouter,
  {
    operationId: "getVisit",
    method: "get",
    path: "/visits/:id",
    roles: ROLES,
    entityTypes: ["visit", "booking", "employee", "location", "document"],
    params: idParamsSchema,
    response: visitSchema,
  },
  ({ context, params }) => getVisit(context, params.id),
);

defineRoute(
  visitRouter,
  {
    operationId: "decideVisit",
    method: "post",
    path: "/visits/:id/decision",
    roles: ["admin", "security"],
    entityTypes: ["visit", "notification"],
    params: idParamsSchema,
    body: decisionSchema,
    response: visitSchema,
  },
  ({ context, params, body }) => decideVisit(context, params.id, body),
);

defineRoute(
  visitRouter,
  {
    operationId: "askAdmin",
    method: "post",
    path: "/visits/:id/ask-admin",
    roles: ["security"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    response: visitSchema,
  },
  ({ context, params }) => askAdmin(context, params.id),
);

defineRoute(
  visitRouter,
  {
    operationId: "cancelVisit",
    method: "post",
    path: "/visits/:id/cancel",
    roles: ["employee"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    response: visitSchema,
  },
  ({ context, params }) => cancelVisit(context, params.id),
);

defineRoute(
  visitRouter,
  {
    operationId: "checkOutVisit",
    method: "post",
    path: "/visits/:id/check-out",
    roles: ["admin", "security", "employee"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    response: visitSchema,
  },
  ({ context, params }) => checkOutVisit(context, params.id),
);
