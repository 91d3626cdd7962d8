import { sql } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { notifyRecipients } from "../../src/modules/notifications/notifyRecipients.js";
import { selectStaffRecipients } from "../../src/modules/notifications/recipients.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { buildEntryRequest } from "../support/fixtures/notifications.js";
import { listRows } from "../support/rows.js";
import { dependencies } from "../support/testServer.js";

it("commits both transactions of a deadlock", async () => {
  const firstLockIds = new Set();
  function acquireLocks(firstId, secondId) {
    return runInTransaction(dependencies, async ({ transaction }) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstId})`);
      firstLockIds.add(firstId);
      await vi.waitUntil(() => firstLockIds.size === 2, { timeout: 10_000 });
      await transaction.execute(sql`select pg_advisory_xact_lock(${secondId})`);
      return firstId;
    });
  }

  expect(await Promise.all([acquireLocks(1, 2), acquireLocks(2, 1)])).toEqual([1, 2]);
});

it("notifies the remaining staff when a recipient's account is deleted concurrently", async () => {
  const { facility, admin, security } = await createFacility();

  await runInTransaction(dependencies, async (unitOfWork) => {
    const staff = await selectStaffRecipients(unitOfWork.transaction, { facilityId: facility.id });
    await security.api.delete("/me");
    await notifyRecipients(unitOfWork, staff, buildEntryRequest());
  });

  expect(await listRows(notifications)).toMatchObject([{ userId: admin.userId }]);
});

it("does not repeat an operation after another error", async () => {
  const operation = vi.fn(({ transaction }) => transaction.execute("select 1 / 0"));

  await expect(runInTransaction(dependencies, operation)).rejects.toThrow();

  expect(operation).toHaveBeenCalledOnce();
});
