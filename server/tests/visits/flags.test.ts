import { expect, it } from "vitest";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import { clearVisitFlags, flagOpenVisits } from "../../src/modules/visits/flagOpenVisits.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, createVisit, fetchVisit } from "../support/fixtures/visits.js";
import { dependencies } from "../support/testServer.js";

function addFlag(input) {
  return runInTransaction(dependencies, (unitOfWork) => flagOpenVisits(unitOfWork, input));
}

function clearFlag(input) {
  return runInTransaction(dependencies, (unitOfWork) => clearVisitFlags(unitOfWork, input));
}

it("flags the vendor's visit at that facility only", async () => {
  const { employee, facility, location, vendor } = await createTenant();
  const visit = await createGrantedVisit(employee, location);
  const otherVisit = await createGrantedVisit(employee, (await createFacility()).location);

  await addFlag({ facilityId: facility.id, vendorId: vendor.id, flag: "vendor_suspended" });

  expect((await fetchVisit(employee, visit)).flag).toBe("vendor_suspended");
  expect((await fetchVisit(employee, otherVisit)).flag).toBeNull();
});

it.each(["requested", "checked_out"])("does not flag a visit in state %s", async (state) => {
  const { employee, location } = await createTenant();
  const visit = await createVisit(employee, location, { state });

  await addFlag({ employeeId: employee.id, flag: "employee_disabled" });

  expect((await fetchVisit(employee, visit)).flag).toBeNull();
});

it("alerts security once for a repeated flag", async () => {
  const { employee, location, security } = await createTenant();
  await createGrantedVisit(employee, location);

  await addFlag({ employeeId: employee.id, flag: "employee_disabled" });
  await addFlag({ employeeId: employee.id, flag: "employee_disabled" });

  expect(await fetchNotifications(security)).toMatchObject([
    { kind: "visit_flagged", body: expect.stringContaining("their company disabled them") },
  ]);
});

it("keeps an earlier flag when a later one is cleared", async () => {
  const { employee, location, vendor } = await createTenant();
  const visit = await createGrantedVisit(employee, location, {
    flags: ["employee_disabled", "vendor_locked"],
  });

  await clearFlag({ vendorId: vendor.id, flag: "vendor_locked" });

  expect((await fetchVisit(employee, visit)).flag).toBe("employee_disabled");
});
