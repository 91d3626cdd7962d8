import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import type { Database } from "../../db/client.js";

/** Runs `command` from PATH against `database`, while `transfer` reads or writes its streams. */
export async function runPostgresTool(
  database: Database,
  command: "pg_dump" | "pg_restore",
  options: string[],
  transfer: (child: ChildProcessWithoutNullStreams) => Promise<void>,
): Promise<void> {
  const url = new URL(database.$client.options.connectionString ?? "");
  const env = { ...process.env };
  // Other users of the host can read a process's arguments, but not its environment.
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = "";

  const child = spawn(command, [...options, "--no-password", `--dbname=${url.href}`], { env });
  try {
    await Promise.all([waitForSuccess(child), transfer(child)]);
  } finally {
    child.kill();
  }
}

async function waitForSuccess(child: ChildProcessWithoutNullStreams): Promise<void> {
  const [errorOutput] = await Promise.all([text(child.stderr), once(child, "close")]);
  if (child.exitCode !== 0) {
    const status = child.exitCode ?? child.signalCode;
    throw new Error(`${child.spawnfile} exited with ${status}: ${errorOutput.trim()}`);
  }
}
