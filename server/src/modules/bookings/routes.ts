import { Router } from "express";
import { z } from "zod";
import { ROLES } from "../../db/schema/memberships.js";
import { defineRoute } from "../../http/defineRoute.js";
import { createPageSchema, idParamsSchema } from "../../schemas.js";
import { createBooking } from "./createBooking.js";
import { deleteBooking } from "./deleteBooking.js";
import { listBookings } from "./listBookings.js";
import { getBooking } from "./queries.js";
import {
  bookingChangesSchema,
  bookingQuerySchema,
  bookingSchema,
  newBookingSchema,
} from "./schemas.js";
import { updateBooking } from "./updateBooking.js";

export const bookingRouter = Router();

defineRoute(
  bookingRouter,
  {
    operationId: "listBookings",
    method: "get",
    path: "/bookings",
    roles: ROLES,
    entityTypes: ["booking", "location", "facility", "vendor", "employee", "group"],
    query: bookingQuerySchema,
    response: createPageSchema(bookingSchema),
  },
  ({ context, query }) => listBookings(context, query),
);

defineRoute(
  bookingRouter,
  {
    operationId: "createBooking",
    method: "post",
    path: "/bookings",
    roles: ["admin"],
    entityTypes: ["booking"],
    body: newBookingSchema,
    response: bookingSchema,
    status: 201,
  },
  ({ context, body }) => createBooking(context, body),
);

defineRoute(
  bookingRouter,
  {
    operationId: "getBooking",
    method: "get",
    path: "/bookings/:id",
    roles: ["admin"],
    entityTypes: ["booking", "facility"],
    params: idParamsSchema,
    response: bookingSchema,
  },
  ({ context, params }) => getBooking(context.database, context.actor, params.id),
);

defineRoute(
  bookingRouter,
  {
    operationId: "updateBooking",
    method: "patch",
    path: "/bookings/:id",
    roles: ["admin"],
    entityTypes: ["booking"],
    params: idParamsSchema,
    body: bookingChangesSchema,
    response: bookingSchema,
  },
  ({ context, params, body }) => updateBooking(context, params.id, body),
);

defineRoute(
  bookingRouter,
  {
    operationId: "deleteBooking",
    method: "delete",
    path: "/bookings/:id",
    roles: ["admin"],
    entityTypes: ["booking"],
    params: idParamsSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, params }) => deleteBooking(context, params.id),
);
