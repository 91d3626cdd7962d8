import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e/.output");
export const WEB_DIRECTORY = path.join(OUTPUT_DIRECTORY, "web");

/** The API's address is compiled into the web export, so its port is fixed before the build. */
export const API_PORT = Number(process.env.E2E_PORT ?? 3100);
export const WEB_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

const serverEnvironmentPath = path.join(ROOT_DIRECTORY, "server/.env");
if (existsSync(serverEnvironmentPath)) process.loadEnvFile(serverEnvironmentPath);

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/gatewell";

export function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath)
    throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return chromiumPath;
}
