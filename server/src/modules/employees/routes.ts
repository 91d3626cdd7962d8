import { Router } from "express";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { getEmployee } from "./getEmployee.js";
import { listEmployees, listUnsubmittedEmployees } from "./listEmployees.js";
import { employeeQuerySchema, employeeSchema, unsubmittedQuerySchema } from "./schemas.js";

export const employeeRouter = Router();

defineRoute(
  employeeRouter,
  {
    operationId: "listEmployees",
    method: "get",
    path: "/employees",
    roles: ["admin", "security", "vendor_admin"],
    entityTypes: ["employee", "group", "vendor"],
    query: employeeQuerySchema,
    response: createPageSchema(employeeSchema),
  },
  ({ context, query }) => listEmployees(context, query),
);

defineRoute(
  employeeRouter,
  {
    operationId: "listUnsubmittedEmployees",
    method: "get",
    path: "/employees/unsubmitted",
    roles: ["vendor_admin"],
    entityTypes: ["employee", "group"],
    query: unsubmittedQuerySchema,
    response: createPageSchema(employeeSchema),
  },
  ({ context, query }) => listUnsubmittedEmployees(context, query),
);

defineRoute(
  employeeRouter,
  {
    operationId: "getEmployee",
    method: "get",
    path: "/employees/:id",
    roles: ROLES,
    entityTypes: ["employee", "group", "vendor", "facility"],
    params: idParamsSchema,
    response: employeeSchema,
  },
  ({ context, params }) => getEmployee(context, params.id),
);
