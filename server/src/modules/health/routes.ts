import { sql } from "drizzle-orm";
import { Router } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.js";

export const healthRouter = Router();

defineRoute(
  healthRouter,
  {
    operationId: "getHealth",
    method: "get",
    path: "/health",
    roles: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  async ({ context }) => {
    await context.database.execute(sql`select 1`);
    return { status: "ok" as const };
  },
);
