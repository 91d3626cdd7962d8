import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { io } from "socket.io-client";
import { inject, onTestFinished } from "vitest";
import { createApiClient } from "../../support/apiClient.js";
import { database } from "../../support/testServer.js";
import { startMailServer } from "./mailServer.js";

export const databaseUrl = database.$client.options.connectionString;

/** Runs a built entry point on the fixtures' database and storage, unless `variables` differ. */
export function spawnEntryPoint([fileName, ...commandArguments], variables = {}) {
  const entryPath = fileURLToPath(new URL(`../../../dist/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [entryPath, ...commandArguments], {
    // Neither a developer's .env nor their environment may configure the process.
    cwd: inject("storageDirectory"),
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: inject("storageDirectory"),
      ...variables,
    },
  });

  const outputLines = [];
  const [stdoutLines] = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on("line", (line) => outputLines.push(line)),
  );
  const result = once(child, "close").then(([exitCode]) => ({
    exitCode,
    output: outputLines.join("\n"),
  }));
  return { child, stdoutLines, outputLines, result };
}

/** Starts the production server with an SMTP server of its own. The caller must `stop` it. */
export async function spawnServerProcess(variables = {}) {
  const mailServer = await startMailServer();
  const { child, stdoutLines, outputLines, result } = spawnEntryPoint(["main.js"], {
    HOST: "127.0.0.1",
    PORT: "0",
    SMTP_URL: mailServer.proxy.url,
    MAIL_FROM: "gatewell@example.com",
    ...variables,
  });
  const completion = result.finally(mailServer.stop);

  const { port } = await new Promise((resolve, reject) => {
    stdoutLines.on("line", (line) => line.includes("Server started") && resolve(JSON.parse(line)));
    completion.then(({ output }) => reject(new Error(`Server process exited: ${output}`)));
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    pid: child.pid,
    outputLines,
    mailServer,
    api: createApiClient({}, url),
    /** Resolves to `{ exitCode, output }`. */
    stop(signal = "SIGKILL") {
      child.kill(signal);
      return completion;
    },
  };
}

/** Like `spawnServerProcess`, for the duration of the current test. */
export async function startServerProcess(variables = {}) {
  const server = await spawnServerProcess(variables);
  onTestFinished(() => server.stop());
  return server;
}

/** The same fixture user, with an `api` that sends to `server`. */
export function connectMember(server, member) {
  return { ...member, api: createApiClient(member, server.url) };
}

/** Connects a socket that reconnects like the app's, and records what it receives. */
export async function openSocket(server, { token, membershipId }) {
  const socket = io(server.url, { transports: ["websocket"], auth: { token, membershipId } });
  onTestFinished(() => void socket.close());

  const received = { entityIds: [], connectionCount: 0 };
  socket.on("entity_changed", ({ entityId }) => received.entityIds.push(entityId));
  socket.on("connect", () => received.connectionCount++);
  await once(socket, "connect");
  return { socket, received };
}
