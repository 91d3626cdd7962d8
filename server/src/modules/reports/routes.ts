import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { createReport } from "./createReport.js";
import { deleteReport } from "./deleteReport.js";
import { getReport } from "./getReport.js";
import { listReports } from "./listReports.js";
import { outputRouter } from "./output/routes.js";
import { newReportSchema, reportChangesSchema, savedReportSchema } from "./schemas.js";
import { updateReport } from "./updateReport.js";

export const reportRouter = Router().use(outputRouter);

defineRoute(
  reportRouter,
  {
    operationId: "listReports",
    method: "get",
    path: "/reports",
    roles: ["admin"],
    entityTypes: ["report", "facility", "location", "staff", "vendor"],
    query: pageQuerySchema,
    response: createPageSchema(savedReportSchema),
  },
  ({ context, query }) => listReports(context, query),
);

defineRoute(
  reportRouter,
  {
    operationId: "createReport",
    method: "post",
    path: "/reports",
    roles: ["admin"],
    entityTypes: ["report"],
    body: newReportSchema,
    response: savedReportSchema,
    status: 201,
  },
  ({ context, body }) => createReport(context, body),
);

defineRoute(
  reportRouter,
  {
    operationId: "getReport",
    method: "get",
    path: "/reports/:id",
    roles: ["admin"],
    entityTypes: ["report", "facility", "location", "staff", "vendor"],
    params: idParamsSchema,
    response: savedReportSchema,
  },
  ({ context, params }) => getReport(context, params.id),
);

defineRoute(
  reportRouter,
  {
    operationId: "updateReport",
    method: "patch",
    path: "/reports/:id",
    roles: ["admin"],
    entityTypes: ["report"],
    params: idParamsSchema,
    body: reportChangesSchema,
    response: savedReportSchema,
  },
  ({ context, params, body }) => updateReport(context, params.id, body),
);

defineRoute(
  reportRouter,
  {
    operationId: "deleteReport",
    method: "delete",
    path: "/reports/:id",
    roles: ["admin"],
    entityTypes: ["report"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => deleteReport(context, params.id),
);
