import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { membershipSchema } from "../account/schemas.js";
import { acceptInvitation } from "./acceptInvitation.js";
import { createInvitation } from "./createInvitation.js";
import { declineInvitation } from "./declineInvitation.js";
import { listInvitations } from "./listInvitations.js";
import { revokeInvitation } from "./revokeInvitation.js";
import { invitationQuerySchema, invitationSchema, newInvitationSchema } from "./schemas.js";

export const invitationRouter = Router();

defineRoute(
  invitationRouter,
  {
    operationId: "listInvitations",
    method: "get",
    path: "/invitations",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff", "employee"],
    query: invitationQuerySchema,
    response: createPageSchema(invitationSchema),
  },
  ({ context, query }) => listInvitations(context, query),
);

defineRoute(
  invitationRouter,
  {
    operationId: "createInvitation",
    method: "post",
    path: "/invitations",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff", "employee"],
    body: newInvitationSchema,
    response: invitationSchema,
    status: 201,
  },
  ({ context, body }) => createInvitation(context, body),
);

defineRoute(
  invitationRouter,
  {
    operationId: "revokeInvitation",
    method: "delete",
    path: "/invitations/:id",
    roles: ["admin", "vendor_admin"],
    entityTypes: ["staff", "employee"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => revokeInvitation(context, params.id),
);

defineRoute(
  invitationRouter,
  {
    operationId: "acceptInvitation",
    method: "post",
    path: "/invitations/:id/accept",
    roles: "authenticated",
    entityTypes: ["account"],
    params: idParamsSchema,
    response: membershipSchema,
  },
  ({ context, params }) => acceptInvitation(context, params.id),
);

defineRoute(
  invitationRouter,
  {
    operationId: "declineInvitation",
    method: "post",
    path: "/invitations/:id/decline",
    roles: "authenticated",
    entityTypes: ["account"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => declineInvitation(context, params.id),
);
