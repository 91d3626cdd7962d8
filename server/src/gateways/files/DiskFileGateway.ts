import { access, mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { FileGateway } from "./FileGateway.js";
import { throwStorageError } from "./throwStorageError.js";

const PARTIAL_SUFFIX = ".partial";

export class DiskFileGateway implements FileGateway {
  constructor(private readonly rootDirectory: string) {}

  async writeFile(filePath: string, content: Buffer): Promise<void> {
    const absolutePath = this.resolvePath(filePath);
    // A crash or a full disk must not leave a partial file under `filePath`.
    const partialPath = `${absolutePath}${PARTIAL_SUFFIX}`;
    try {
      await mkdir(path.dirname(absolutePath), { recursive: true, mode: 0o700 });
      await writeFile(partialPath, content, { mode: 0o600, flush: true });
      await rename(partialPath, absolutePath);
      await flushDirectory(path.dirname(absolutePath));
    } catch (error) {
      throwStorageError(error);
    }
  }

  readFile(filePath: string): Promise<Buffer> {
    return readFile(this.resolvePath(filePath)).catch(throwStorageError);
  }

  hasFile(filePath: string): Promise<boolean> {
    return access(this.resolvePath(filePath)).then(
      () => true,
      (error: NodeJS.ErrnoException) =>
        error.code === "ENOENT" ? false : throwStorageError(error),
    );
  }

  async deleteFile(filePath: string): Promise<void> {
    const absolutePath = this.resolvePath(filePath);
    await rm(`${absolutePath}${PARTIAL_SUFFIX}`, { force: true }).catch(throwStorageError);
    await rm(absolutePath, { force: true }).catch(throwStorageError);
  }

  private resolvePath(filePath: string): string {
    return path.join(this.rootDirectory, filePath);
  }
}

/** Makes a rename within `directory` survive a power loss. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}
