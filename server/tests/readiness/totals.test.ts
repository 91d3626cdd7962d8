import { expect, it } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { clock } from "../support/testServer.js";

async function listTotals(vendorAdmin, query = {}) {
  const response = await vendorAdmin.api.get("/readiness/totals").query(query).expect(200);
  return response.body.items;
}

it("counts the submitted and the cleared employees of each facility", async () => {
  const { facility, vendor, vendorAdmin } = await createTenant();
  await linkEmployee(facility, await createEmployee(vendor), { status: "pending" });
  await linkVendor((await createFacility({ name: "Eastgate Medical" })).facility, vendor);

  expect(await listTotals(vendorAdmin)).toMatchObject([
    { facilityName: "Eastgate Medical", employeeCount: 0, clearedCount: 0 },
    { facilityName: "Harbor Tower", employeeCount: 2, clearedCount: 1 },
  ]);
});

it("leaves out disabled employees", async () => {
  const { vendorAdmin } = await createTenant({ employee: { disabledAt: clock.getCurrentTime() } });

  expect(await listTotals(vendorAdmin)).toMatchObject([{ employeeCount: 0 }]);
});

it("counts an employee as unscheduled on a date without hours", async () => {
  const { vendorAdmin } = await createTenant({ accessWindow: { days: [1] } });

  expect(await listTotals(vendorAdmin, { date: "2027-01-12" })).toMatchObject([
    { clearedCount: 0, unscheduledCount: 1 },
  ]);
});

it("is empty for a vendor that has joined no facility", async () => {
  const { vendorAdmin } = await createVendor();

  expect(await listTotals(vendorAdmin)).toEqual([]);
});
