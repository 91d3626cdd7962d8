import { spawn, spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

const TSX_PATH = "node_modules/tsx/dist/cli.mjs";

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

// Checked before anything starts, so that an unreachable PostgreSQL server gives one message.
const databaseCheck = spawnSync(process.execPath, [TSX_PATH, "dev/prepareDatabase.ts"], {
  cwd: "server",
  stdio: "inherit",
});
if (databaseCheck.status !== 0) process.exit(1);

const serverEnvironment: Partial<NodeJS.ProcessEnv> = existsSync("server/.env")
  ? parseEnv(readFileSync("server/.env", "utf8"))
  : {};

const serverProcess = spawn(
  process.execPath,
  [TSX_PATH, "watch", "--clear-screen=false", "dev/main.ts"],
  {
    cwd: "server",
    stdio: ["ignore", "inherit", "inherit"],
  },
);

// Expo inherits the terminal, so that it shows its QR code and reads its keyboard commands.
const expoProcess = spawn(
  process.execPath,
  ["node_modules/expo/bin/cli", "start", ...process.argv.slice(2), "dev"],
  {
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
      EXPO_PUBLIC_API_PORT: process.env.PORT ?? serverEnvironment.PORT ?? "3000",
      ...process.env,
    },
  },
);

function stopProcesses(): void {
  serverProcess.kill();
  expoProcess.kill();
}

for (const childProcess of [serverProcess, expoProcess]) {
  childProcess.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopProcesses();
  });
}
process.on("SIGINT", stopProcesses).on("SIGTERM", stopProcesses);
