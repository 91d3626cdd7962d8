import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { endRollCall } from "./endRollCall.js";
import { selectOwnEntryPage } from "./entryQueries.js";
import { getRollCall } from "./getRollCall.js";
import { markEntry } from "./markEntry.js";
import { selectRollCallPage } from "./queries.js";
import {
  markSchema,
  ownRollCallEntrySchema,
  rollCallEntrySchema,
  rollCallSchema,
  rollCallSummarySchema,
} from "./schemas.js";
import { startRollCall } from "./startRollCall.js";

export const rollCallRouter = Router();

defineRoute(
  rollCallRouter,
  {
    operationId: "listRollCalls",
    method: "get",
    path: "/roll-calls",
    roles: ["admin", "security"],
    entityTypes: ["roll_call"],
    query: pageQuerySchema,
    response: createPageSchema(rollCallSummarySchema),
  },
  ({ context: { database, actor }, query }) => selectRollCallPage(database, actor, query),
);

defineRoute(
  rollCallRouter,
  {
    operationId: "startRollCall",
    method: "post",
    path: "/roll-calls",
    roles: ["admin", "security"],
    entityTypes: ["roll_call"],
    response: rollCallSchema,
    status: 201,
  },
  ({ context }) => startRollCall(context),
);

defineRoute(
  rollCallRouter,
  {
    operationId: "getRollCall",
    method: "get",
    path: "/roll-calls/:id",
    roles: ["admin", "security"],
    entityTypes: ["roll_call"],
    params: idParamsSchema,
    response: rollCallSchema,
  },
  ({ context: { database, actor }, params }) => getRollCall(database, actor, params.id),
);

defineRoute(
  rollCallRouter,
  {
    operationId: "endRollCall",
    method: "post",
    path: "/roll-calls/:id/end",
    roles: ["admin", "security"],
    entityTypes: ["roll_call"],
    params: idParamsSchema,
    response: rollCallSchema,
  },
  ({ context, params }) => endRollCall(context, params.id),
);

defineRoute(
  rollCallRouter,
  {
    operationId: "listOwnRollCallEntries",
    method: "get",
    path: "/roll-call-entries",
    roles: ["employee"],
    entityTypes: ["roll_call"],
    query: pageQuerySchema,
    response: createPageSchema(ownRollCallEntrySchema),
  },
  ({ context: { database, actor }, query }) => selectOwnEntryPage(database, actor, query),
);

defineRoute(
  rollCallRouter,
  {
    operationId: "markRollCallEntry",
    method: "put",
    path: "/roll-call-entries/:id/mark",
    roles: ["admin", "security", "employee"],
    entityTypes: ["roll_call"],
    params: idParamsSchema,
    body: markSchema,
    response: rollCallEntrySchema,
  },
  ({ context, params, body }) => markEntry(context, params.id, body),
);
