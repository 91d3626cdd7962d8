import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { countUpToLimit } from "../../src/db/countUpToLimit.js";
import { database } from "../support/testServer.js";

it.each([
  [99, 99],
  [101, 100],
])("counts %i rows as %i", async (rowCount, expectedCount) => {
  const query = database.select({ value: sql`1` }).from(sql`generate_series(1, ${rowCount}::int)`);

  expect(await countUpToLimit(database, query)).toBe(expectedCount);
});
