import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { openSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import express from "express";
import { Client } from "pg";
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  WEB_DIRECTORY,
  WEB_PORT,
  WEB_URL,
} from "./environment";
import { startSmtpServer } from "./mailbox";

/** Starts the built server on a new database, a local SMTP server, and a host for the web export. */
export async function startSystem(templateName: string) {
  const databaseName = `gatewell_e2e_${randomBytes(4).toString("hex")}`;
  await executeAdminStatement(
    `create database ${databaseName} template ${templateName} strategy file_copy`,
  );
  const smtpServer = await startSmtpServer();
  const webServer = startWebServer();

  const serverEnvironment = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: "Gatewell <no-reply@example.com>",
    STORAGE_DIRECTORY: path.join(OUTPUT_DIRECTORY, databaseName),
    HOST: "127.0.0.1",
    PORT: String(API_PORT),
    WEB_ORIGIN: WEB_URL,
  };
  const serverProcess = spawn(
    process.execPath,
    [path.join(ROOT_DIRECTORY, "server/dist/main.js")],
    {
      cwd: OUTPUT_DIRECTORY,
      env: serverEnvironment,
      stdio: ["ignore", openSync(path.join(OUTPUT_DIRECTORY, "server.log"), "w"), "inherit"],
    },
  );
  const serverExit = once(serverProcess, "exit");
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 60_000, intervals: [200] });

  async function stop() {
    serverProcess.kill();
    await serverExit;
    webServer.close();
    smtpServer.stop();
    await executeAdminStatement(`drop database ${databaseName} with (force)`);
    await rm(serverEnvironment.STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  return { serverEnvironment, stop };
}

function startWebServer() {
  return express()
    .use(express.static(WEB_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: WEB_DIRECTORY }))
    .listen(WEB_PORT, "127.0.0.1");
}

function buildDatabaseUrl(databaseName: string) {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

async function executeAdminStatement(statement: string) {
  const client = new Client(buildDatabaseUrl("postgres"));
  await client.connect();
  await client.query(statement);
  await client.end();
}
