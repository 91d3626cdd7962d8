import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs the ID, method, path and status of each request; never headers, query or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: Request) => ({ id, method, path: url.split("?")[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}
