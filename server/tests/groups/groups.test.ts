import { expect, it } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor } from "../support/fixtures/vendors.js";

it("creates an active group without members", async () => {
  const { vendorAdmin } = await createVendor();

  const response = await vendorAdmin.api.post("/groups").send({ name: "Night crew" });

  expect(response).toMatchObject({
    status: 201,
    body: { name: "Night crew", active: true, employeeCount: 0 },
  });
});

it("returns 409 for a name that differs from another group's only in case", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  await createGroup(vendor, { name: "Day crew" });

  const response = await vendorAdmin.api.post("/groups").send({ name: "DAY CREW" });

  expect(response).toMatchObject({ status: 409, body: { code: "group_name_taken" } });
});

it("renames a group", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const group = await createGroup(vendor);

  const response = await vendorAdmin.api.patch(`/groups/${group.id}`).send({ name: "Mornings" });

  expect(response.body.name).toBe("Mornings");
});

it("keeps the members of a disabled group", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const group = await createGroup(vendor);
  await createEmployee(vendor, { groupId: group.id });

  const response = await vendorAdmin.api.patch(`/groups/${group.id}`).send({ active: false });

  expect(response.body).toMatchObject({ active: false, employeeCount: 1 });
});

it("counts for a facility only the members submitted to it", async () => {
  const { admin, facility, vendor } = await createTenant();
  const { id: groupId } = await createGroup(vendor);
  await linkEmployee(facility, await createEmployee(vendor, { groupId }));
  await createEmployee(vendor, { groupId });

  const response = await admin.api.get("/groups").query({ vendorId: vendor.id });

  expect(response.body.items).toMatchObject([{ employeeCount: 1 }]);
});

it("hides from a facility the groups of a vendor that has not joined it", async () => {
  const { admin } = await createTenant();
  await createGroup((await createVendor()).vendor);

  const response = await admin.api.get("/groups");

  expect(response.body.items).toEqual([]);
});
