import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema } from "../../schemas.js";
import { getExpiryStatus } from "./getExpiryStatus.js";
import { listExpiringDocuments } from "./listExpiringDocuments.js";
import {
  expiringDocumentQuerySchema,
  expiringDocumentSchema,
  expiryStatusSchema,
} from "./schemas.js";

export const expiryRouter = Router();

defineRoute(
  expiryRouter,
  {
    operationId: "listExpiringDocuments",
    method: "get",
    path: "/expiring-documents",
    roles: ["admin"],
    entityTypes: ["document", "employee", "vendor"],
    query: expiringDocumentQuerySchema,
    response: createPageSchema(expiringDocumentSchema),
  },
  ({ context, query }) => listExpiringDocuments(context, query),
);

defineRoute(
  expiryRouter,
  {
    operationId: "getExpiryStatus",
    method: "get",
    path: "/expiry-status",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["document", "employee", "facility", "vendor"],
    response: expiryStatusSchema,
  },
  ({ context }) => getExpiryStatus(context),
);
