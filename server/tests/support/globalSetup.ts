import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabasesByPrefix,
} from "../../dev/databaseAdmin.js";
import { createDatabase } from "../../src/db/client.js";
import { migrateDatabase } from "../../src/db/migrateDatabase.js";
import { createLogger } from "../../src/logger.js";

/** Migrates one template database, which each worker clones. Returns the teardown. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `gatewell_test_${randomBytes(4).toString("hex")}`;
  await createDatabaseIfMissing(templateName);
  const database = createDatabase(buildDatabaseUrl(templateName), createLogger("error"));
  await migrateDatabase(database);
  await database.$client.end();

  const storageDirectory = await mkdtemp(path.join(tmpdir(), "gatewell-test-"));
  project.provide("templateName", templateName);
  project.provide("storageDirectory", storageDirectory);

  return async () => {
    await dropDatabasesByPrefix(templateName);
    await rm(storageDirectory, { recursive: true });
  };
}
