import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { FileGateway } from "./FileGateway.js";

export class DiskFileGateway implements FileGateway {
  constructor(private readonly rootDirectory: string) {}

  async writeFile(filePath: string, content: Buffer): Promise<void> {
    const absolutePath = path.join(this.rootDirectory, filePath);
    await mkdir(path.dirname(absolutePath), { recursive: true, mode: 0o700 });
    await writeFile(absolutePath, content, { mode: 0o600, flush: true });
  }

  readFile(filePath: string): Promise<Buffer> {
    return readFile(path.join(this.rootDirectory, filePath));
  }

  deleteFile(filePath: string): Promise<void> {
    return rm(path.join(this.rootDirectory, filePath), { force: true });
  }
}
