/** Stores immutable files under server-generated relative paths, such as `documents/<id>`. */
export interface FileGateway {
  /** Resolves once the file is durable. */
  writeFile(filePath: string, content: Buffer): Promise<void>;
  readFile(filePath: string): Promise<Buffer>;
  hasFile(filePath: string): Promise<boolean>;
  /** Succeeds when `filePath` does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
