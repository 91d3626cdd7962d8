import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { getStaffMember } from "./getStaffMember.js";
import { listStaff } from "./listStaff.js";
import { removeStaffMember } from "./removeStaffMember.js";
import { staffChangesSchema, staffMemberSchema } from "./schemas.js";
import { updateStaffMember } from "./updateStaffMember.js";

export const staffRouter = Router();

defineRoute(
  staffRouter,
  {
    operationId: "listStaff",
    method: "get",
    path: "/staff",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff"],
    query: pageQuerySchema,
    response: createPageSchema(staffMemberSchema),
  },
  ({ context, query }) => listStaff(context, query),
);

defineRoute(
  staffRouter,
  {
    operationId: "getStaffMember",
    method: "get",
    path: "/staff/:id",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff"],
    params: idParamsSchema,
    response: staffMemberSchema,
  },
  ({ context, params }) => getStaffMember(context, params.id),
);

defineRoute(
  staffRouter,
  {
    operationId: "updateStaffMember",
    method: "patch",
    path: "/staff/:id",
    roles: ["admin"],
    entityTypes: ["staff", "account"],
    params: idParamsSchema,
    body: staffChangesSchema,
    response: staffMemberSchema,
  },
  ({ context, params, body }) => updateStaffMember(context, params.id, body),
);

defineRoute(
  staffRouter,
  {
    operationId: "removeStaffMember",
    method: "delete",
    path: "/staff/:id",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff", "account"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => removeStaffMember(context, params.id),
);
