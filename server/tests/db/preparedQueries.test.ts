import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { definePreparedQuery } from "../../src/db/definePreparedQuery.js";
import { users } from "../../src/db/schema/users.js";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { database, dependencies } from "../support/testServer.js";

function buildUserInsert(executor) {
  return executor.insert(users).values({ email: sql.placeholder("email"), createdAt: new Date(0) });
}

it("rolls a prepared query back with its transaction", async () => {
  const insertUser = definePreparedQuery("insert_user", buildUserInsert);
  await insertUser(database, { email: "committed@example.com" });

  const result = runInTransaction(dependencies, async ({ transaction }) => {
    await insertUser(transaction, { email: "discarded@example.com" });
    throw new Error("Operation failed");
  });

  await expect(result).rejects.toThrow("Operation failed");
  expect(await database.select().from(users)).toMatchObject([{ email: "committed@example.com" }]);
});

it("builds a prepared query once per connection, not once per transaction", async () => {
  const buildQuery = vi.fn(buildUserInsert);
  const insertUser = definePreparedQuery("insert_user", buildQuery);

  for (let index = 0; index < 50; index += 1) {
    await runInTransaction(dependencies, ({ transaction }) =>
      insertUser(transaction, { email: `${randomUUID()}@example.com` }),
    );
  }

  expect(buildQuery.mock.calls.length).toBeLessThanOrEqual(database.$client.totalCount);
});
