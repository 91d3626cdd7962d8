import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type Response } from "express";
import openApi from "../server/openapi.json";
import type { api, ErrorResponse } from "../src/api/generated";

type Endpoints = typeof api.endpoints;
type OperationId = keyof Endpoints;
type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

interface ReceivedRequest {
  params: object;
  query: object;
  headers: IncomingHttpHeaders;
  /** Parsed JSON, or the raw text of a multipart body. */
  body: unknown;
}

/** Has the routes of openapi.json and serves the records it is given. It holds no business rule. */
export class StandInServer {
  private readonly app = express();
  private readonly httpServer = createServer(this.app);
  private readonly responders = new Map<string, (response: Response) => void>();
  private readonly requests = new Map<string, ReceivedRequest[]>();
  private isReachable = true;

  constructor() {
    this.app.use(express.json(), express.text({ type: "multipart/form-data" }));

    // In code point order "{" follows the letters, so /visits/scan precedes /visits/{id}.
    const paths = Object.entries(openApi.paths).sort(([first], [second]) =>
      first < second ? -1 : 1,
    );
    for (const [path, operations] of paths) {
      for (const [method, { operationId }] of Object.entries<{ operationId: string }>(operations)) {
        this.registerRoute(method as HttpMethod, path.replace(/\{(\w+)\}/g, ":$1"), operationId);
      }
    }
  }

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, "127.0.0.1"), "listening");
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, "close");
  }

  reset(): void {
    this.responders.clear();
    this.requests.clear();
    this.isReachable = true;
  }

  setResponse<Id extends OperationId>(
    operationId: Id,
    body?: Endpoints[Id]["Types"]["ResultType"],
  ): void {
    this.responders.set(operationId, (response) => response.json(body ?? null));
  }

  setError(operationId: OperationId, status: number, error: Omit<ErrorResponse, "message">): void {
    this.responders.set(operationId, (response) =>
      response.status(status).json({ message: error.code, ...error }),
    );
  }

  /** Leaves the operation's requests unanswered. */
  setPending(operationId: OperationId): void {
    this.responders.set(operationId, () => undefined);
  }

  /** While false, every connection is dropped before its request is recorded. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
  }

  listRequests(operationId: OperationId): ReceivedRequest[] {
    return this.requests.get(operationId) ?? [];
  }

  private registerRoute(method: HttpMethod, path: string, operationId: string): void {
    this.app[method](path, ({ params, query, headers, body, socket }, response) => {
      if (!this.isReachable) return void socket.destroy();

      const request = { params: { ...params }, query: { ...query }, headers, body };
      this.requests.set(operationId, [...(this.requests.get(operationId) ?? []), request]);

      const sendResponse = this.responders.get(operationId);
      if (sendResponse) sendResponse(response);
      else
        response
          .status(501)
          .json({ code: "no_response", message: `No response is set for ${operationId}` });
    });
  }
}
