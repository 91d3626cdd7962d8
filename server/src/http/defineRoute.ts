import type { Router } from "express";
import { z } from "zod";
import type { Dependencies, RequestContext } from "../dependencies.js";
import { authorizeRequest, type RouteActor } from "./authorizeRequest.js";
import { FileResponse, sendFileResponse } from "./fileResponse.js";
import { readMultipartBody } from "./multipart.js";
import { parseInput } from "./parseInput.js";
import type { RouteDefinition, RouteRoles } from "./routeDefinition.js";

interface HandlerInput<Roles extends RouteRoles, Params, Query, Body> {
  context: RequestContext<RouteActor<Roles>>;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
}

/** Every declared route; the source of openapi.json. */
export const routeDefinitions: RouteDefinition[] = [];

/** Declares a route once: role check, validation, handler types, response filter, OpenAPI entry. */
export function defineRoute<
  const Roles extends RouteRoles,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  router: Router,
  route: RouteDefinition<Roles, Params, Query, Body, Result>,
  handler: (
    input: HandlerInput<Roles, Params, Query, Body>,
  ) => z.input<Result> | Promise<z.input<Result>>,
): void {
  routeDefinitions.push(route);
  const responseSchema = z.compile(route.response);

  router[route.method](route.path, async (request, response) => {
    const dependencies = request.app.locals.dependencies as Dependencies;
    const actor = await authorizeRequest(dependencies, request, route.roles);
    const body: unknown = route.isMultipart
      ? await readMultipartBody(request, response)
      : request.body;

    const result = await handler({
      context: { ...dependencies, actor: actor as RouteActor<Roles>, ipAddress: request.ip ?? "" },
      params: parseInput(route.params, request.params),
      query: parseInput(route.query, request.query),
      body: parseInput(route.body, body ?? {}),
    });

    response.status(route.status ?? 200);
    if (result instanceof FileResponse) await sendFileResponse(response, result);
    else response.json(responseSchema.parse(result));
  });
}
