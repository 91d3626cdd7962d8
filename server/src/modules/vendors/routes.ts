import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { employeeSchema } from "../employees/schemas.js";
import { createVendor } from "./createVendor.js";
import { getVendor } from "./getVendor.js";
import { joinVendor } from "./joinVendor.js";
import { listVendors } from "./listVendors.js";
import { regenerateVendorInviteCode } from "./regenerateVendorInviteCode.js";
import {
  newVendorSchema,
  vendorChangesSchema,
  vendorJoinSchema,
  vendorProfileSchema,
  vendorSchema,
  vendorSummarySchema,
} from "./schemas.js";
import { updateVendor } from "./updateVendor.js";

export const vendorRouter = Router();

defineRoute(
  vendorRouter,
  {
    operationId: "listVendors",
    method: "get",
    path: "/vendors",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["employee", "vendor"],
    query: pageQuerySchema,
    response: createPageSchema(vendorSummarySchema),
  },
  ({ context, query }) => listVendors(context, query),
);

defineRoute(
  vendorRouter,
  {
    operationId: "getVendor",
    method: "get",
    path: "/vendors/:id",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["document", "employee", "facility", "vendor"],
    params: idParamsSchema,
    response: vendorSchema,
  },
  ({ context, params }) => getVendor(context, params.id),
);

defineRoute(
  vendorRouter,
  {
    operationId: "createVendor",
    method: "post",
    path: "/vendors",
    roles: "authenticated",
    entityTypes: ["account"],
    body: newVendorSchema,
    response: vendorProfileSchema,
    status: 201,
  },
  ({ context, body }) => createVendor(context, body),
);

defineRoute(
  vendorRouter,
  {
    operationId: "joinVendor",
    method: "post",
    path: "/vendors/join",
    roles: "authenticated",
    entityTypes: ["account"],
    body: vendorJoinSchema,
    response: employeeSchema,
  },
  ({ context, body }) => joinVendor(context, body),
);

defineRoute(
  vendorRouter,
  {
    operationId: "updateVendor",
    method: "patch",
    path: "/vendors/:id",
    roles: ["vendor_admin"],
    entityTypes: ["vendor", "account"],
    params: idParamsSchema,
    body: vendorChangesSchema,
    response: vendorProfileSchema,
  },
  ({ context, params, body }) => updateVendor(context, params.id, body),
);

defineRoute(
  vendorRouter,
  {
    operationId: "regenerateVendorInviteCode",
    method: "post",
    path: "/vendors/:id/regenerate-invite-code",
    roles: ["vendor_admin"],
    entityTypes: ["vendor"],
    params: idParamsSchema,
    response: vendorProfileSchema,
  },
  ({ context, params }) => regenerateVendorInviteCode(context, params.id),
);
