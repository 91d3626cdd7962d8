import { describe, expect, it } from "vitest";
import { facilityVendors } from "../../src/db/schema/approvals.js";
import { createTenantLockedByPhotoId, reviewEmployee } from "../support/fixtures/approvals.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";

function postAction({ vendorAdmin, employee, facility }, action) {
  return vendorAdmin.api
    .post(`/employees/${employee.id}/${action}`)
    .send({ facilityId: facility.id });
}

describe.each([
  ["disable", "employee_disabled"],
  ["withdraw", "employee_withdrawn"],
])("%s", (action, expectedFlag) => {
  it("flags the employee's open visit", async () => {
    const tenant = await createTenant();
    const visit = await createGrantedVisit(tenant.employee, tenant.location);
    await postAction(tenant, action);

    expect((await fetchVisit(tenant.security, visit)).flag).toBe(expectedFlag);
  });

  it("lifts a lock that the employee's document caused", async () => {
    const tenant = await createTenantLockedByPhotoId();

    await postAction(tenant, action);

    expect(await listRows(facilityVendors)).toMatchObject([{ status: "approved" }]);
  });
});

it("lifts the lock when a name change returns the employee to pending", async () => {
  const { employee } = await createTenantLockedByPhotoId();

  await employee.api.patch(`/employees/${employee.id}`).send({ fullName: "Marisol Ortiz" });

  expect(await listRows(facilityVendors)).toMatchObject([{ status: "approved" }]);
});

it("shows the facility a disabled employee as disabled", async () => {
  const tenant = await createTenant();
  await postAction(tenant, "disable");

  const response = await tenant.admin.api.get(`/employees/${tenant.employee.id}`);

  expect(response.body.status).toBe("disabled");
});

it("hides a withdrawn employee from the facility", async () => {
  const tenant = await createTenant();
  await postAction(tenant, "withdraw");

  const response = await tenant.admin.api.get(`/employees/${tenant.employee.id}`);

  expect(response.status).toBe(404);
});

it("clears the flag of a withdrawn employee who is approved again while on site", async () => {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location);
  await postAction(tenant, "withdraw");
  await postAction(tenant, "submit");

  await reviewEmployee(tenant, { status: "approved" });

  expect((await fetchVisit(tenant.security, visit)).flag).toBeNull();
});

describe("enable", () => {
  it("restores the facility's decision", async () => {
    const tenant = await createTenant({ employee: { disabledAt: new Date() } });

    const response = await postAction(tenant, "enable");

    expect(response.body.status).toBe("approved");
  });

  it("clears the flag of the open visit", async () => {
    const tenant = await createTenant();
    const visit = await createGrantedVisit(tenant.employee, tenant.location);
    await postAction(tenant, "disable");
    await postAction(tenant, "enable");

    expect((await fetchVisit(tenant.security, visit)).flag).toBeNull();
  });

  it("locks the vendor again while the employee's document is expired", async () => {
    const tenant = await createTenantLockedByPhotoId();
    await postAction(tenant, "disable");

    await postAction(tenant, "enable");

    expect(await listRows(facilityVendors)).toMatchObject([{ status: "locked" }]);
  });
});
