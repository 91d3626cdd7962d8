import { expect, it, vi } from "vitest";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { updateEmployeeRow } from "../../src/modules/employees/queries.js";
import { recomputeVendorLocks } from "../../src/modules/lockout/recomputeVendorLocks.js";
import {
  createLockedTenant,
  createRenewal,
  getVendorStatus,
} from "../support/fixtures/approvals.js";
import { database, dependencies } from "../support/testServer.js";

async function hasBlockedQuery() {
  const { rowCount } = await database.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

it("lifts the lock when concurrent transactions each resolve one of two lapses", async () => {
  const tenant = await createLockedTenant({ photoId: { expiresOn: "2027-01-10" } });
  const { admin, employee, vendor } = tenant;
  const renewal = await createRenewal(tenant);
  let approval;

  await runInTransaction(dependencies, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    await updateEmployeeRow(transaction, employee.id, { disabledAt: currentTime });
    await recomputeVendorLocks(unitOfWork, { vendorId: vendor.id });
    approval = Promise.resolve(
      admin.api.patch(`/documents/${renewal.id}/review`).send({ status: "approved" }),
    );
    await vi.waitUntil(hasBlockedQuery, { timeout: 10_000 });
  });
  await approval;

  expect(await getVendorStatus(tenant)).toBe("approved");
});
