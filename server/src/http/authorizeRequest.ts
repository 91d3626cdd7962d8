import type { Request } from "express";
import type { Dependencies } from "../dependencies.js";
import { ForbiddenError } from "../errors.js";
import type { Actor, UserActor } from "../modules/auth/actor.js";
import { authenticateToken } from "../modules/auth/authenticateToken.js";
import { resolveActor } from "../modules/auth/resolveActor.js";
import type { RouteRoles } from "./routeDefinition.js";

/** The type of `context.actor` in a route that declares `Roles`. */
export type RouteActor<Roles extends RouteRoles> = Roles extends readonly (infer AllowedRole)[]
  ? Extract<Actor, { role: AllowedRole }>
  : Roles extends "authenticated"
    ? UserActor
    : null;

export async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  roles: RouteRoles,
): Promise<Actor | UserActor | null> {
  if (roles === "public") return null;

  const token = request.get("Authorization")?.match(/^Bearer (.+)$/i)?.[1];
  const identity = await authenticateToken(dependencies, token);
  if (roles === "authenticated") return identity.user;

  const actor = resolveActor(identity, request.get("X-Membership-Id"));
  if (!roles.includes(actor.role)) {
    throw new ForbiddenError(
      "forbidden",
      `Role must be ${roles.join(" or ")}, received ${actor.role}`,
    );
  }
  return actor;
}
