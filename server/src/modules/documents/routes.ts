import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { fileResponseSchema } from "../../http/fileResponse.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { getDocument } from "./getDocument.js";
import { getDocumentFile } from "./getDocumentFile.js";
import { getDocumentPage } from "./getDocumentPage.js";
import { getRequirements } from "./getRequirements.js";
import { listDocuments } from "./listDocuments.js";
import {
  documentOwnerSchema,
  documentPageParamsSchema,
  documentQuerySchema,
  documentSchema,
  documentShareSchema,
  newDocumentSchema,
  ownerRequirementsSchema,
} from "./schemas.js";
import { shareWithFacility } from "./shareWithFacility.js";
import { uploadDocument } from "./uploadDocument.js";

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
    operationId: "uploadDocument",
    method: "post",
    path: "/documents",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["document"],
    isMultipart: true,
    body: newDocumentSchema,
    response: documentSchema,
    status: 201,
  },
  ({ context, body }) => uploadDocument(context, body),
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
    operationId: "getDocumentFile",
    method: "get",
    path: "/documents/:id/file",
    roles: ["admin", "vendor_admin", "employee"],
    params: idParamsSchema,
    response: fileResponseSchema,
  },
  ({ context, params }) => getDocumentFile(context, params.id),
);

defineRoute(
  documentRouter,
  {
    operationId: "getDocumentPage",
    method: "get",
    path: "/documents/:id/pages/:pageNumber",
    roles: ["admin", "vendor_admin", "employee"],
    params: documentPageParamsSchema,
    response: fileResponseSchema,
  },
  ({ context, params }) => getDocumentPage(context, params.id, params.pageNumber),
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
