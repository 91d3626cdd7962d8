import type { z } from "zod";
import type { Role } from "../db/schema/memberships.js";
import type { EntityType } from "../gateways/realtime/RealtimeGateway.js";

/** `authenticated` requires a token but no membership. */
export type RouteRoles = "public" | "authenticated" | readonly Role[];

export interface RouteDefinition<
  Roles extends RouteRoles = RouteRoles,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  /** Also the name of the endpoint in the app's generated client. */
  operationId: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  roles: Roles;
  /** The entity types that a GET route reads, or that another route changes. */
  entityTypes?: EntityType[];
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body is `multipart/form-data`, and `body` has a `file: uploadedFileSchema` field. */
  isMultipart?: boolean;
  /** A JSON schema, `fileResponseSchema`, or `z.void()` together with status 204. */
  response: Result;
  /** Default: 200. */
  status?: 201 | 202 | 204;
}
