import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from "zod-openapi";
import { routeDefinitions } from "./defineRoute.js";
import { fileResponseSchema } from "./fileResponse.js";
import { errorResponseSchema } from "./handleError.js";
import type { RouteDefinition } from "./routeDefinition.js";
import "./routers.js";

export function createOpenApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routeDefinitions) {
    const path = route.path.replaceAll(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return createDocument({
    openapi: "3.1.0",
    info: {
      title: "Gatewell API",
      version: "1.0.0",
      description: "A user with several memberships selects one with the X-Membership-Id header.",
    },
    components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    paths,
  });
}

function describeOperation(route: RouteDefinition): ZodOpenApiOperationObject {
  const bodyType = route.isMultipart ? "multipart/form-data" : "application/json";
  return {
    operationId: route.operationId,
    description: `Roles: ${[route.roles].flat().join(", ")}`,
    tags: route.entityTypes,
    security: route.roles === "public" ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.body && { required: true, content: { [bodyType]: { schema: route.body } } },
    responses: {
      [route.status ?? 200]: describeSuccess(route.response),
      default: {
        description: "Error",
        content: { "application/json": { schema: errorResponseSchema } },
      },
    },
  };
}

function describeSuccess(schema: z.ZodType): ZodOpenApiResponseObject {
  if (schema instanceof z.ZodVoid) return { description: "No content" };
  if (schema === fileResponseSchema) {
    return {
      description: "File",
      content: { "*/*": { schema: { type: "string", format: "binary" } } },
    };
  }
  return { description: "Success", content: { "application/json": { schema } } };
}
