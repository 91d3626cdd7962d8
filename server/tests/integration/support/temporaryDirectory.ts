import { mkdtemp } from "node:fs/promises";
import path from "node:path";
import { inject } from "vitest";

/** An empty directory, which the global teardown deletes. */
export function createTemporaryDirectory() {
  return mkdtemp(path.join(inject("storageDirectory"), "temporary-"));
}
