import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { documentSchema } from "../documents/schemas.js";
import { employeeSchema } from "../employees/schemas.js";
import { vendorSchema } from "../vendors/schemas.js";
import { decideVendorAccess } from "./decideVendorAccess.js";
import { getDocumentReviewContext } from "./getDocumentReviewContext.js";
import { getEmployeeReviewContext } from "./getEmployeeReviewContext.js";
import { getReviewCounts } from "./getReviewCounts.js";
import { reviewDocument } from "./reviewDocument.js";
import { reviewEmployee } from "./reviewEmployee.js";
import { selectReviewItemPage } from "./reviewQueue.js";
import {
  documentDecisionSchema,
  documentReviewContextSchema,
  employeeDecisionSchema,
  employeeReviewContextSchema,
  reviewCountsSchema,
  reviewItemSchema,
  vendorDecisionSchema,
} from "./schemas.js";

export const approvalRouter = Router();

defineRoute(
  approvalRouter,
  {
    operationId: "decideVendorAccess",
    method: "patch",
    path: "/vendors/:id/access",
    roles: ["admin"],
    entityTypes: ["notification", "vendor", "visit"],
    params: idParamsSchema,
    body: vendorDecisionSchema,
    response: vendorSchema,
  },
  ({ context, params, body }) => decideVendorAccess(context, params.id, body),
);

defineRoute(
  approvalRouter,
  {
    operationId: "listReviewItems",
    method: "get",
    path: "/review-items",
    roles: ["admin"],
    entityTypes: ["document", "employee", "vendor"],
    query: pageQuerySchema,
    response: createPageSchema(reviewItemSchema),
  },
  ({ context, query }) => selectReviewItemPage(context.database, context.actor, query),
);

defineRoute(
  approvalRouter,
  {
    operationId: "getReviewCounts",
    method: "get",
    path: "/review-counts",
    roles: ["admin"],
    entityTypes: ["document", "employee", "vendor"],
    response: reviewCountsSchema,
  },
  ({ context }) => getReviewCounts(context),
);

defineRoute(
  approvalRouter,
  {
    operationId: "getDocumentReviewContext",
    method: "get",
    path: "/documents/:id/review",
    roles: ["admin"],
    entityTypes: ["document", "employee", "facility", "vendor"],
    params: idParamsSchema,
    response: documentReviewContextSchema,
  },
  ({ context, params }) => getDocumentReviewContext(context, params.id),
);

defineRoute(
  approvalRouter,
  {
    operationId: "reviewDocument",
    method: "patch",
    path: "/documents/:id/review",
    roles: ["admin"],
    entityTypes: ["document", "notification", "vendor", "visit"],
    params: idParamsSchema,
    body: documentDecisionSchema,
    response: documentSchema,
  },
  ({ context, params, body }) => reviewDocument(context, params.id, body),
);

defineRoute(
  approvalRouter,
  {
    operationId: "getEmployeeReviewContext",
    method: "get",
    path: "/employees/:id/review",
    roles: ["admin"],
    entityTypes: ["document", "employee", "vendor"],
    params: idParamsSchema,
    response: employeeReviewContextSchema,
  },
  ({ context, params }) => getEmployeeReviewContext(context, params.id),
);

defineRoute(
  approvalRouter,
  {
    operationId: "reviewEmployee",
    method: "patch",
    path: "/employees/:id/review",
    roles: ["admin"],
    entityTypes: ["employee", "notification", "vendor", "visit"],
    params: idParamsSchema,
    body: employeeDecisionSchema,
    response: employeeSchema,
  },
  ({ context, params, body }) => reviewEmployee(context, params.id, body),
);
