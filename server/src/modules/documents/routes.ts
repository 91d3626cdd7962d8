import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { getDocument } from "./getDocument.js";
import { getRequirements } from "./getRequirements.js";
import { listDocuments } from "./listDocuments.js";
import {
  documentOwnerSchema,
  documentQuerySchema,
  documentSchema,
  documentShareSchema,
  ownerRequirementsSchema,
} from "./schemas.js";
import { shareWithFacility } from "./shareWithFacility.js";

export const documentRouter = Router();

defineRoute(
  documentRouter,
  {
    operationId: "listDocuments",
    method: "get",
    path: "/documents",
    roles: ["admin", "vendor_admin", "employee"],
    entityTypes: ["document", "employee", "vendor"],
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
  },
  ({ context, query }) => listDocuments(context, query),
);

defineRoute(
  documentRouter,
  {
    operationId: "getDocument",
    method: "get",
    path: "/documents/:id",
    roles: ["admin", "vendor_admin", "employee"],
    entityTypes: ["document", "employee", "vendor"],
    params: idParamsSchema,
    response: documentSchema,
  },
  ({ context, params }) => getDocument(context, params.id),
);

defineRoute(
  documentRouter,
  {
    operationId: "shareDocument",
    method: "post",
    path: "/documents/:id/share",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["document"],
    params: idParamsSchema,
    body: documentShareSchema,
    response: documentSchema,
  },
  ({ context, params, body }) => shareWithFacility(context, params.id, body.facilityId),
);

defineRoute(
  documentRouter,
  {
    operationId: "getDocumentRequirements",
    method: "get",
    path: "/document-requirements",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["document", "employee", "vendor", "facility"],
    query: documentOwnerSchema,
    response: ownerRequirementsSchema,
  },
  ({ context, query }) => getRequirements(context, query),
);
