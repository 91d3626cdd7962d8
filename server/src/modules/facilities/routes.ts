import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { createFacility } from "./createFacility.js";
import { joinFacility } from "./joinFacility.js";
import { getOwnFacilityRow } from "./queries.js";
import { regenerateFacilityInviteCode } from "./regenerateFacilityInviteCode.js";
import {
  facilityChangesSchema,
  facilityJoinSchema,
  facilityLinkSchema,
  facilitySchema,
  newFacilitySchema,
  timeZoneQuerySchema,
  timeZoneSchema,
} from "./schemas.js";
import { listTimeZones } from "./timeZones.js";
import { updateFacility } from "./updateFacility.js";

export const facilityRouter = Router();

defineRoute(
  facilityRouter,
  {
    operationId: "createFacility",
    method: "post",
    path: "/facilities",
    roles: "authenticated",
    entityTypes: ["account"],
    body: newFacilitySchema,
    response: facilitySchema,
    status: 201,
  },
  ({ context, body }) => createFacility(context, body),
);

defineRoute(
  facilityRouter,
  {
    operationId: "joinFacility",
    method: "post",
    path: "/facilities/join",
    roles: ["vendor_admin"],
    entityTypes: ["vendor", "document"],
    body: facilityJoinSchema,
    response: facilityLinkSchema,
  },
  ({ context, body }) => joinFacility(context, body.inviteCode),
);

defineRoute(
  facilityRouter,
  {
    operationId: "getFacility",
    method: "get",
    path: "/facilities/:id",
    roles: ["admin"],
    entityTypes: ["facility"],
    params: idParamsSchema,
    response: facilitySchema,
  },
  ({ context, params }) => getOwnFacilityRow(context.database, context.actor, params.id),
);

defineRoute(
  facilityRouter,
  {
    operationId: "updateFacility",
    method: "patch",
    path: "/facilities/:id",
    roles: ["admin"],
    entityTypes: ["facility", "account", "vendor"],
    params: idParamsSchema,
    body: facilityChangesSchema,
    response: facilitySchema,
  },
  ({ context, params, body }) => updateFacility(context, params.id, body),
);

defineRoute(
  facilityRouter,
  {
    operationId: "regenerateFacilityInviteCode",
    method: "post",
    path: "/facilities/:id/regenerate-invite-code",
    roles: ["admin"],
    entityTypes: ["facility"],
    params: idParamsSchema,
    response: facilitySchema,
  },
  ({ context, params }) => regenerateFacilityInviteCode(context, params.id),
);

defineRoute(
  facilityRouter,
  {
    operationId: "listTimeZones",
    method: "get",
    path: "/time-zones",
    roles: "authenticated",
    query: timeZoneQuerySchema,
    response: createPageSchema(timeZoneSchema),
  },
  ({ context, query }) => ({
    items: listTimeZones(query.locale, context.clock.getCurrentTime()),
    nextCursor: null,
  }),
);
