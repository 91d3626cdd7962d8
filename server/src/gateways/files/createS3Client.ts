import http from "node:http";
import https from "node:https";
import { Client } from "minio";
import type { S3Config } from "../../config.js";
import { SECOND_MS } from "../../utils/durations.js";

const IDLE_TIMEOUT_MS = 10 * SECOND_MS;

export function createS3Client(config: S3Config): Client {
  const { protocol, hostname, port } = new URL(config.S3_ENDPOINT);
  const useSSL = protocol === "https:";

  // The client has no timeout option.
  function sendRequest(
    options: http.RequestOptions,
    onResponse?: (response: http.IncomingMessage) => void,
  ): http.ClientRequest {
    const transport = useSSL ? https : http;
    const request = transport.request({ ...options, timeout: IDLE_TIMEOUT_MS }, onResponse);
    return request.on("timeout", () =>
      request.destroy(new Error(`S3_ENDPOINT was idle for ${IDLE_TIMEOUT_MS} ms`)),
    );
  }

  return new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    region: config.S3_REGION,
    accessKey: config.S3_ACCESS_KEY_ID,
    secretKey: config.S3_SECRET_ACCESS_KEY,
    transport: { request: sendRequest as typeof http.request },
  });
}
