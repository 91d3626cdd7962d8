import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { deleteAccount } from "./deleteAccount.js";
import { getAccount } from "./getAccount.js";
import { accountChangesSchema, accountSchema } from "./schemas.js";
import { updateAccount } from "./updateAccount.js";

export const accountRouter = Router();

defineRoute(
  accountRouter,
  {
    operationId: "getAccount",
    method: "get",
    path: "/me",
    roles: "authenticated",
    entityTypes: ["account"],
    response: accountSchema,
  },
  ({ context }) => getAccount(context),
);

defineRoute(
  accountRouter,
  {
    operationId: "updateAccount",
    method: "patch",
    path: "/me",
    roles: "authenticated",
    entityTypes: ["account", "notification", "staff"],
    body: accountChangesSchema,
    response: accountSchema,
  },
  ({ context, body }) => updateAccount(context, body),
);

defineRoute(
  accountRouter,
  {
    operationId: "deleteAccount",
    method: "delete",
    path: "/me",
    roles: "authenticated",
    response: z.void(),
    status: 204,
  },
  ({ context }) => deleteAccount(context),
);
