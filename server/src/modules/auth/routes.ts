import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";
import { requestSignInCode } from "./requestSignInCode.js";
import { revokeSession } from "./revokeSession.js";
import { sessionSchema, signInCodeRequestSchema, signInSchema } from "./schemas.js";
import { verifySignInCode } from "./verifySignInCode.js";

export const authRouter = Router();

defineRoute(
  authRouter,
  {
    operationId: "requestSignInCode",
    method: "post",
    path: "/auth/request-code",
    roles: "public",
    body: signInCodeRequestSchema,
    response: z.void(),
    status: 204,
  },
  ({ context, body }) => requestSignInCode(context, body),
);

defineRoute(
  authRouter,
  {
    operationId: "verifySignInCode",
    method: "post",
    path: "/auth/verify",
    roles: "public",
    body: signInSchema,
    response: sessionSchema,
  },
  ({ context, body }) => verifySignInCode(context, body),
);

defineRoute(
  authRouter,
  {
    operationId: "revokeSession",
    method: "post",
    path: "/auth/sign-out",
    roles: "authenticated",
    response: z.void(),
    status: 204,
  },
  ({ context }) => revokeSession(context),
);
