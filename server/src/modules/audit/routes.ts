import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { fileResponseSchema } from "../../http/fileResponse.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { exportAuditCsv } from "./exportAuditCsv.js";
import { listAuditEvents } from "./listAuditEvents.js";
import { listVisitEvents } from "./listVisitEvents.js";
import { auditEventSchema, auditFilterSchema, auditQuerySchema } from "./schemas.js";

export const auditRouter = Router();

defineRoute(
  auditRouter,
  {
    operationId: "listAuditEvents",
    method: "get",
    path: "/audit-events",
    roles: ["admin"],
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
  ({ context, query }) => listAuditEvents(context, query),
);

defineRoute(
  auditRouter,
  {
    operationId: "exportAuditCsv",
    method: "get",
    path: "/audit-events/csv",
    roles: ["admin"],
    query: auditFilterSchema,
    response: fileResponseSchema,
  },
  ({ context, query }) => exportAuditCsv(context, query),
);

defineRoute(
  auditRouter,
  {
    operationId: "listVisitEvents",
    method: "get",
    path: "/visits/:id/audit-events",
    roles: ["admin", "security", "vendor_admin"],
    entityTypes: ["visit"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
  ({ context, params, query }) => listVisitEvents(context, params.id, query),
);
