import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "../dependencies.js";
import { NotFoundError } from "../errors.js";
import { createRequestLogger } from "./createRequestLogger.js";
import { handleError } from "./handleError.js";
import { parseJsonBody } from "./parseJsonBody.js";
import { routers } from "./routers.js";

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp(
  dependencies: Dependencies,
  allowedOrigins: (string | RegExp)[],
): Express {
  const app = express();
  app.locals.dependencies = dependencies;
  app.set("trust proxy", dependencies.config.TRUST_PROXY);
  app.disable("etag");

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(cors({ origin: allowedOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use((_request, response, next) => {
    // Responses hold personal data, which must not stay in an HTTP cache after sign-out.
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(parseJsonBody);

  app.use(routers);
  app.use((request) => {
    throw new NotFoundError("Route", `${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
