import { beforeEach, vi } from "vitest";
import { DEFAULT_TIME } from "./FakeClock.js";
import { clock, database, mailGateway, pushGateway } from "./testServer.js";

beforeEach(async () => {
  vi.restoreAllMocks();
  clock.setTime(DEFAULT_TIME);
  mailGateway.messages = [];
  pushGateway.messages = [];
  pushGateway.registrations = [];
  await deleteAllRows();
});

/** One statement, so that foreign keys are checked only after every table is empty. */
async function deleteAllRows() {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const deletions = rows.map(
    ({ tablename }) => `delete_${tablename} as (delete from ${tablename})`,
  );
  await database.$client.query(
    `with ${deletions.join(", ")} delete from graphile_worker._private_jobs`,
  );
}
