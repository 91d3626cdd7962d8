import { Router } from "express";
import { z } from "zod";
import type { EntityType } from "../../../gateways/realtime/RealtimeGateway.js";
import { defineRoute } from "../../../http/defineRoute.js";
import { fileResponseSchema } from "../../../http/fileResponse.js";
import { idParamsSchema, pageQuerySchema } from "../../../schemas.js";
import { emailReport } from "../emailReport.js";
import { resolveSavedReport, resolveUnsavedReport } from "../resolveReport.js";
import {
  emailRequestSchema,
  periodQuerySchema,
  previewQuerySchema,
  reportResultSchema,
} from "../schemas.js";
import { exportReportCsv } from "./exportReportCsv.js";
import { printReport } from "./printReport.js";
import { runReport } from "./runReport.js";

const RESULT_ENTITY_TYPES: EntityType[] = [
  "report",
  "visit",
  "booking",
  "employee",
  "facility",
  "group",
  "location",
  "vendor",
];

/** Each output exists under /reports/:id for a saved report and /report-preview for an unsaved one. */
export const outputRouter = Router();

defineRoute(
  outputRouter,
  {
    operationId: "runReport",
    method: "get",
    path: "/reports/:id/run",
    roles: ["admin"],
    entityTypes: RESULT_ENTITY_TYPES,
    params: idParamsSchema,
    query: periodQuerySchema.extend(pageQuerySchema.shape),
    response: reportResultSchema,
  },
  async ({ context, params, query }) =>
    runReport(context, await resolveSavedReport(context, params.id, query), query),
);

defineRoute(
  outputRouter,
  {
    operationId: "exportReportCsv",
    method: "get",
    path: "/reports/:id/csv",
    roles: ["admin"],
    params: idParamsSchema,
    query: periodQuerySchema,
    response: fileResponseSchema,
  },
  async ({ context, params, query }) =>
    exportReportCsv(context, await resolveSavedReport(context, params.id, query)),
);

defineRoute(
  outputRouter,
  {
    operationId: "printReport",
    method: "get",
    path: "/reports/:id/print",
    roles: ["admin"],
    params: idParamsSchema,
    query: periodQuerySchema,
    response: fileResponseSchema,
  },
  async ({ context, params, query }) =>
    printReport(context, await resolveSavedReport(context, params.id, query)),
);

defineRoute(
  outputRouter,
  {
    operationId: "emailReport",
    method: "post",
    path: "/reports/:id/email",
    roles: ["admin"],
    params: idParamsSchema,
    query: periodQuerySchema,
    body: emailRequestSchema,
    response: z.void(),
    status: 204,
  },
  async ({ context, params, query, body }) =>
    emailReport(context, await resolveSavedReport(context, params.id, query), body.recipients),
);

defineRoute(
  outputRouter,
  {
    operationId: "runReportPreview",
    method: "get",
    path: "/report-preview/run",
    roles: ["admin"],
    entityTypes: RESULT_ENTITY_TYPES,
    query: previewQuerySchema.extend(pageQuerySchema.shape),
    response: reportResultSchema,
  },
  async ({ context, query }) =>
    runReport(context, await resolveUnsavedReport(context, query), query),
);

defineRoute(
  outputRouter,
  {
    operationId: "exportReportPreviewCsv",
    method: "get",
    path: "/report-preview/csv",
    roles: ["admin"],
    query: previewQuerySchema,
    response: fileResponseSchema,
  },
  async ({ context, query }) =>
    exportReportCsv(context, await resolveUnsavedReport(context, query)),
);

defineRoute(
  outputRouter,
  {
    operationId: "printReportPreview",
    method: "get",
    path: "/report-preview/print",
    roles: ["admin"],
    query: previewQuerySchema,
    response: fileResponseSchema,
  },
  async ({ context, query }) => printReport(context, await resolveUnsavedReport(context, query)),
);

defineRoute(
  outputRouter,
  {
    operationId: "emailReportPreview",
    method: "post",
    path: "/report-preview/email",
    roles: ["admin"],
    query: previewQuerySchema,
    body: emailRequestSchema,
    response: z.void(),
    status: 204,
  },
  async ({ context, query, body }) =>
    emailReport(context, await resolveUnsavedReport(context, query), body.recipients),
);
