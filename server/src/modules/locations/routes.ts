import { Router } from "express";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { createLocation } from "./createLocation.js";
import { createResource } from "./createResource.js";
import { getLocation } from "./getLocation.js";
import { listLocations } from "./listLocations.js";
import { regenerateQrToken } from "./regenerateQrToken.js";
import {
  locationChangesSchema,
  locationSchema,
  mapSettingsSchema,
  newLocationSchema,
  newResourceSchema,
  resourceChangesSchema,
  resourceSchema,
} from "./schemas.js";
import { updateLocation } from "./updateLocation.js";
import { updateResource } from "./updateResource.js";

export const locationRouter = Router();

defineRoute(
  locationRouter,
  {
    operationId: "listLocations",
    method: "get",
    path: "/locations",
    roles: ["admin", "security"],
    entityTypes: ["location"],
    query: pageQuerySchema,
    response: createPageSchema(locationSchema),
  },
  ({ context, query }) => listLocations(context, query),
);

defineRoute(
  locationRouter,
  {
    operationId: "createLocation",
    method: "post",
    path: "/locations",
    roles: ["admin"],
    entityTypes: ["location"],
    body: newLocationSchema,
    response: locationSchema,
    status: 201,
  },
  ({ context, body }) => createLocation(context, body),
);

defineRoute(
  locationRouter,
  {
    operationId: "getLocation",
    method: "get",
    path: "/locations/:id",
    roles: ["admin", "security"],
    entityTypes: ["location"],
    params: idParamsSchema,
    response: locationSchema,
  },
  ({ context, params }) => getLocation(context, params.id),
);

defineRoute(
  locationRouter,
  {
    operationId: "updateLocation",
    method: "patch",
    path: "/locations/:id",
    roles: ["admin"],
    entityTypes: ["location"],
    params: idParamsSchema,
    body: locationChangesSchema,
    response: locationSchema,
  },
  ({ context, params, body }) => updateLocation(context, params.id, body),
);

defineRoute(
  locationRouter,
  {
    operationId: "regenerateQrToken",
    method: "post",
    path: "/locations/:id/regenerate-qr-token",
    roles: ["admin"],
    entityTypes: ["location"],
    params: idParamsSchema,
    response: locationSchema,
  },
  ({ context, params }) => regenerateQrToken(context, params.id),
);

defineRoute(
  locationRouter,
  {
    operationId: "createResource",
    method: "post",
    path: "/resources",
    roles: ["admin"],
    entityTypes: ["location"],
    body: newResourceSchema,
    response: resourceSchema,
    status: 201,
  },
  ({ context, body }) => createResource(context, body),
);

defineRoute(
  locationRouter,
  {
    operationId: "updateResource",
    method: "patch",
    path: "/resources/:id",
    roles: ["admin"],
    entityTypes: ["location"],
    params: idParamsSchema,
    body: resourceChangesSchema,
    response: resourceSchema,
  },
  ({ context, params, body }) => updateResource(context, params.id, body),
);

defineRoute(
  locationRouter,
  {
    operationId: "getMapSettings",
    method: "get",
    path: "/map-settings",
    roles: ["admin"],
    response: mapSettingsSchema,
  },
  ({ context }) => ({
    tileUrl: context.config.MAP_TILE_URL ?? null,
    tileAttribution: context.config.MAP_TILE_ATTRIBUTION ?? null,
  }),
);
