import { randomBytes } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { createS3Client } from "../../src/gateways/files/createS3Client.js";
import { DiskFileGateway } from "../../src/gateways/files/DiskFileGateway.js";
import { S3FileGateway } from "../../src/gateways/files/S3FileGateway.js";
import { BUCKET, startS3Server } from "./support/s3Server.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

const MIB = 1024 * 1024;

async function createDiskGateway() {
  return new DiskFileGateway(await createTemporaryDirectory());
}

async function createS3Gateway(variables = {}) {
  const { connectionVariables } = await startS3Server();
  return new S3FileGateway(createS3Client({ ...connectionVariables, ...variables }), BUCKET);
}

describe.each([
  ["DiskFileGateway", createDiskGateway],
  ["S3FileGateway", createS3Gateway],
])("%s", (_className, createGateway) => {
  let gateway;

  beforeEach(async () => {
    gateway = await createGateway();
  });

  it.each([1, 10 * MIB])("reads back a file of %i bytes", async (byteCount) => {
    const content = randomBytes(byteCount);

    await gateway.writeFile("documents/a", content);

    expect(content.equals(await gateway.readFile("documents/a"))).toBe(true);
  });

  it("deletes only the named file", async () => {
    await gateway.writeFile("portraits/a", Buffer.from("image"));
    await gateway.writeFile("portraits/a-thumbnail", Buffer.from("thumbnail"));

    await gateway.deleteFile("portraits/a");

    expect(await gateway.hasFile("portraits/a")).toBe(false);
    expect(await gateway.hasFile("portraits/a-thumbnail")).toBe(true);
  });

  it("deletes a missing file without an error", async () => {
    await expect(gateway.deleteFile("documents/missing")).resolves.toBeUndefined();
  });

  it("rejects a read of a missing file", async () => {
    await expect(gateway.readFile("documents/missing")).rejects.toThrow();
  });
});

it("reports a wrong S3 secret key as unavailable storage", async () => {
  const gateway = await createS3Gateway({ S3_SECRET_ACCESS_KEY: "wrong-secret-key" });

  await expect(gateway.writeFile("documents/a", Buffer.from("a"))).rejects.toMatchObject({
    code: "unavailable",
    cause: { code: "SignatureDoesNotMatch" },
  });
});
