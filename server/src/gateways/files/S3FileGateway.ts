import path from "node:path";
import { buffer } from "node:stream/consumers";
import type { Client, S3Error } from "minio";
import type { FileGateway } from "./FileGateway.js";
import { throwStorageError } from "./throwStorageError.js";

export class S3FileGateway implements FileGateway {
  constructor(
    private readonly client: Client,
    private readonly bucket: string,
    private readonly keyPrefix = "",
  ) {}

  async writeFile(filePath: string, content: Buffer): Promise<void> {
    await this.client
      .putObject(this.bucket, this.getKey(filePath), content)
      .catch(throwStorageError);
  }

  readFile(filePath: string): Promise<Buffer> {
    return this.client
      .getObject(this.bucket, this.getKey(filePath))
      .then(buffer)
      .catch(throwStorageError);
  }

  hasFile(filePath: string): Promise<boolean> {
    return this.client.statObject(this.bucket, this.getKey(filePath)).then(
      () => true,
      (error: S3Error) => (error.code === "NotFound" ? false : throwStorageError(error)),
    );
  }

  deleteFile(filePath: string): Promise<void> {
    return this.client.removeObject(this.bucket, this.getKey(filePath)).catch(throwStorageError);
  }

  private getKey(filePath: string): string {
    return path.posix.join(this.keyPrefix, filePath);
  }
}
