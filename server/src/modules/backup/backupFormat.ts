import { createHash } from "node:crypto";
import { z } from "zod";
import type { Dependencies } from "../../dependencies.js";
import type { FileGateway } from "../../gateways/files/FileGateway.js";

export type BackupDependencies = Required<
  Pick<Dependencies, "database" | "fileGateway" | "backupGateway">
>;

interface BackupPaths {
  /** Holds the output of pg_dump, in numbered parts. */
  dumpDirectory: string;
  filesDirectory: string;
  /** Written last: a backup without it is incomplete. */
  manifestPath: string;
}

const entrySchema = z.object({ path: z.string().regex(/^[\w-]+(\/[\w-]+)*$/), sha256: z.string() });

export const manifestSchema = z.object({
  dumpParts: z.array(entrySchema),
  files: z.array(entrySchema),
});

export type ManifestEntry = z.infer<typeof entrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function getBackupPaths(backupName: string): BackupPaths {
  return {
    dumpDirectory: `${backupName}/database`,
    filesDirectory: `${backupName}/files`,
    manifestPath: `${backupName}/manifest.json`,
  };
}

export async function writeEntry(
  backupGateway: FileGateway,
  directory: string,
  path: string,
  content: Buffer,
): Promise<ManifestEntry> {
  await backupGateway.writeFile(`${directory}/${path}`, content);
  return { path, sha256: computeChecksum(content) };
}

export async function readEntry(
  backupGateway: FileGateway,
  directory: string,
  { path, sha256 }: ManifestEntry,
): Promise<Buffer> {
  const content = await backupGateway.readFile(`${directory}/${path}`);
  if (computeChecksum(content) !== sha256) {
    throw new Error(`Checksum of ${directory}/${path} differs from the one in the manifest`);
  }
  return content;
}

function computeChecksum(content: Buffer): string {
  return createHash("sha256").update(content).digest("hex");
}
