import { readConfig, s3ConfigSchema, type StorageConfig } from "../../config.js";
import { createS3Client } from "./createS3Client.js";
import { DiskFileGateway } from "./DiskFileGateway.js";
import type { FileGateway } from "./FileGateway.js";
import { S3FileGateway } from "./S3FileGateway.js";

/** `location` is a directory or `s3://bucket/prefix`. A bucket requires the S3 variables. */
export function createFileGateway(location: string): FileGateway {
  if (!location.startsWith("s3://")) return new DiskFileGateway(location);

  const { hostname: bucket, pathname } = new URL(location);
  return new S3FileGateway(createS3Client(readConfig(s3ConfigSchema)), bucket, pathname.slice(1));
}

/** The gateway that holds documents and portraits. */
export function createStorageGateway(config: StorageConfig): FileGateway {
  return createFileGateway(config.STORAGE_DIRECTORY ?? `s3://${config.S3_BUCKET}`);
}
