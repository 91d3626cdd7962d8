import { spawn } from "node:child_process";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";
import { startTcpProxy } from "./tcpProxy.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

export const BUCKET = "gatewell";
const ACCESS_KEY_ID = "test-access-key";
const SECRET_ACCESS_KEY = "test-secret-key";

/** Serves one empty bucket with `rclone serve s3`, behind a TCP proxy, until the test ends. */
export async function startS3Server() {
  const rootDirectory = await createTemporaryDirectory();
  await mkdir(path.join(rootDirectory, BUCKET));

  const options = [
    "--config=",
    "--addr=127.0.0.1:0",
    `--auth-key=${ACCESS_KEY_ID},${SECRET_ACCESS_KEY}`,
    // After concurrent writes into a new directory, rclone can cache a file's size as 0.
    "--dir-cache-time=10ms",
  ];
  const child = spawn("rclone", ["serve", "s3", rootDirectory, ...options]);
  onTestFinished(() => void child.kill());

  const endpoint = await new Promise((resolve, reject) => {
    child.on("error", reject);
    child.on("exit", (exitCode) => reject(new Error(`rclone exited with code ${exitCode}`)));
    createInterface({ input: child.stderr }).on("line", (line) => {
      const match = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (match) resolve(match[0]);
    });
  });
  const proxy = await startTcpProxy(endpoint);
  onTestFinished(proxy.stop);

  const connectionVariables = {
    S3_ENDPOINT: proxy.url,
    S3_REGION: "us-east-1",
    S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: SECRET_ACCESS_KEY,
  };
  const storageVariables = {
    ...connectionVariables,
    S3_BUCKET: BUCKET,
    STORAGE_DIRECTORY: undefined,
  };
  return { proxy, connectionVariables, storageVariables };
}
