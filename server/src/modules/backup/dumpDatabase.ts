import type { QueryExecutor } from "../../db/client.js";
import { type BackupDependencies, type ManifestEntry, writeEntry } from "./backupFormat.js";
import { exportSnapshot } from "./queries.js";
import { runPostgresTool } from "./runPostgresTool.js";

/** Bounds the memory that a dump of any size needs. */
const PART_SIZE_BYTES = 16 * 1024 * 1024;
const PART_NAME_LENGTH = 6;

/** Dumps the database as `transaction` sees it. */
export async function dumpDatabase(
  { database, backupGateway }: BackupDependencies,
  transaction: QueryExecutor,
  dumpDirectory: string,
): Promise<ManifestEntry[]> {
  const options = ["--format=custom", `--snapshot=${await exportSnapshot(transaction)}`];
  const parts: ManifestEntry[] = [];

  await runPostgresTool(database, "pg_dump", options, async ({ stdout }) => {
    for await (const content of readParts(stdout)) {
      const partName = String(parts.length).padStart(PART_NAME_LENGTH, "0");
      parts.push(await writeEntry(backupGateway, dumpDirectory, partName, content));
    }
  });
  return parts;
}

async function* readParts(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    if (byteCount + chunk.length > PART_SIZE_BYTES) {
      yield Buffer.concat(chunks);
      chunks = [];
      byteCount = 0;
    }
    chunks.push(chunk);
    byteCount += chunk.length;
  }
  yield Buffer.concat(chunks);
}
