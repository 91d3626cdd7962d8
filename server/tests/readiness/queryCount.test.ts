import { expect, it, vi } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { linkVendor } from "../support/fixtures/vendors.js";
import { database } from "../support/testServer.js";

async function countQueries(request) {
  const querySpy = vi.spyOn(database.$client, "query");
  await request.expect(200);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

/** Submits 10 further employees to the tenant's facility and to 3 further facilities. */
async function addEmployeesAndFacilities({ facility, vendor }) {
  const facilities = [facility];
  for (let index = 0; index < 3; index += 1) {
    const { facility: otherFacility } = await createFacility({ lockoutOnExpiry: true });
    await linkVendor(otherFacility, vendor);
    facilities.push(otherFacility);
  }
  for (let index = 0; index < 10; index += 1) {
    const employee = await createEmployee(vendor);
    await Promise.all(facilities.map((linkedFacility) => linkEmployee(linkedFacility, employee)));
  }
}

it.each([
  ["/readiness", ({ vendorAdmin }) => vendorAdmin.api.get("/readiness")],
  ["/readiness/totals", ({ vendorAdmin }) => vendorAdmin.api.get("/readiness/totals")],
  [
    "/vendors/:id/readiness",
    ({ admin, vendor }) => admin.api.get(`/vendors/${vendor.id}/readiness`),
  ],
])("%s makes no more queries for more employees and facilities", async (_path, buildRequest) => {
  const tenant = await createTenant({ facility: { lockoutOnExpiry: true } });
  const initialQueryCount = await countQueries(buildRequest(tenant));
  expect(initialQueryCount).toBeGreaterThan(0);

  await addEmployeesAndFacilities(tenant);

  expect(await countQueries(buildRequest(tenant))).toBe(initialQueryCount);
});
