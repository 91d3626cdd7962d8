import { Router } from "express";
import { z } from "zod";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../schemas.js";
import { listNotifications } from "./listNotifications.js";
import { markNotificationRead } from "./markNotificationRead.js";
import { countUnreadNotifications, updateUnreadNotifications } from "./queries.js";
import { notificationSchema, unreadCountSchema } from "./schemas.js";

export const notificationRouter = Router();

defineRoute(
  notificationRouter,
  {
    operationId: "listNotifications",
    method: "get",
    path: "/notifications",
    roles: ROLES,
    entityTypes: ["notification"],
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  ({ context, query }) => listNotifications(context, query),
);

defineRoute(
  notificationRouter,
  {
    operationId: "getUnreadCount",
    method: "get",
    path: "/notifications/unread-count",
    roles: ROLES,
    entityTypes: ["notification"],
    response: unreadCountSchema,
  },
  async ({ context: { database, actor } }) => ({
    unreadCount: await countUnreadNotifications(database, actor),
  }),
);

defineRoute(
  notificationRouter,
  {
    operationId: "markAllNotificationsRead",
    method: "post",
    path: "/notifications/read-all",
    roles: ROLES,
    entityTypes: ["notification"],
    response: z.void(),
    status: 204,
  },
  ({ context: { database, actor, clock } }) =>
    updateUnreadNotifications(database, actor, clock.getCurrentTime()),
);

defineRoute(
  notificationRouter,
  {
    operationId: "markNotificationRead",
    method: "post",
    path: "/notifications/:id/read",
    roles: ROLES,
    entityTypes: ["notification"],
    params: idParamsSchema,
    response: notificationSchema,
  },
  ({ context, params }) => markNotificationRead(context, params.id),
);
