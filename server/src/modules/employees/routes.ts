import { Router } from "express";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { fileResponseSchema } from "../../http/fileResponse.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { createEmployee } from "./createEmployee.js";
import { getEmployee } from "./getEmployee.js";
import { buildImportTemplate } from "./import/buildImportTemplate.js";
import { importEmployees } from "./import/importEmployees.js";
import { importInputSchema, importResultSchema } from "./import/schemas.js";
import { listEmployees, listUnsubmittedEmployees } from "./listEmployees.js";
import {
  batchSubmissionResultSchema,
  batchSubmissionSchema,
  employeeChangesSchema,
  employeeQuerySchema,
  employeeSchema,
  newEmployeeSchema,
  submissionSchema,
  unsubmittedQuerySchema,
} from "./schemas.js";
import { setEmployeeDisabled } from "./setEmployeeDisabled.js";
import { submitEmployees } from "./submitEmployees.js";
import { updateEmployee } from "./updateEmployee.js";
import { withdrawEmployee } from "./withdrawEmployee.js";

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

defineRoute(
  employeeRouter,
  {
    operationId: "createEmployee",
    method: "post",
    path: "/employees",
    roles: ["vendor_admin"],
    entityTypes: ["employee"],
    body: newEmployeeSchema,
    response: employeeSchema,
    status: 201,
  },
  ({ context, body }) => createEmployee(context, body),
);

defineRoute(
  employeeRouter,
  {
    operationId: "updateEmployee",
    method: "patch",
    path: "/employees/:id",
    roles: ["vendor_admin", "employee"],
    entityTypes: ["employee"],
    params: idParamsSchema,
    body: employeeChangesSchema,
    response: employeeSchema,
  },
  ({ context, params, body }) => updateEmployee(context, params.id, body),
);

defineRoute(
  employeeRouter,
  {
    operationId: "disableEmployee",
    method: "post",
    path: "/employees/:id/disable",
    roles: ["vendor_admin"],
    entityTypes: ["employee"],
    params: idParamsSchema,
    response: employeeSchema,
  },
  ({ context, params }) => setEmployeeDisabled(context, params.id, true),
);

defineRoute(
  employeeRouter,
  {
    operationId: "enableEmployee",
    method: "post",
    path: "/employees/:id/enable",
    roles: ["vendor_admin"],
    entityTypes: ["employee"],
    params: idParamsSchema,
    response: employeeSchema,
  },
  ({ context, params }) => setEmployeeDisabled(context, params.id, false),
);

defineRoute(
  employeeRouter,
  {
    operationId: "submitEmployee",
    method: "post",
    path: "/employees/:id/submit",
    roles: ["vendor_admin"],
    entityTypes: ["employee", "document"],
    params: idParamsSchema,
    body: submissionSchema,
    response: employeeSchema,
  },
  async ({ context, params, body }) => {
    await submitEmployees(context, { ...body, employeeIds: [params.id] });
    return getEmployee(context, params.id);
  },
);

defineRoute(
  employeeRouter,
  {
    operationId: "submitEmployees",
    method: "post",
    path: "/employees/submit",
    roles: ["vendor_admin"],
    entityTypes: ["employee", "document"],
    body: batchSubmissionSchema,
    response: batchSubmissionResultSchema,
  },
  ({ context, body }) => submitEmployees(context, body),
);

defineRoute(
  employeeRouter,
  {
    operationId: "withdrawEmployee",
    method: "post",
    path: "/employees/:id/withdraw",
    roles: ["vendor_admin"],
    entityTypes: ["employee", "document"],
    params: idParamsSchema,
    body: submissionSchema,
    response: employeeSchema,
  },
  ({ context, params, body }) => withdrawEmployee(context, params.id, body.facilityId),
);

defineRoute(
  employeeRouter,
  {
    operationId: "importEmployees",
    method: "post",
    path: "/employees/import",
    roles: ["vendor_admin"],
    entityTypes: ["employee", "group"],
    isMultipart: true,
    body: importInputSchema,
    response: importResultSchema,
  },
  ({ context, body }) => importEmployees(context, body),
);

defineRoute(
  employeeRouter,
  {
    operationId: "getImportTemplate",
    method: "get",
    path: "/employees/import/template",
    roles: ["vendor_admin"],
    response: fileResponseSchema,
  },
  ({ context }) => buildImportTemplate(context.actor.locale),
);
