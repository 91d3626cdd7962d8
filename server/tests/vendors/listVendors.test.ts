import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, linkVendor } from "../support/fixtures/vendors.js";

it("lists only the facility's vendors, by name, with its own status for each", async () => {
  const { admin, facility } = await createTenant();
  const { vendor } = await createVendor({ name: "Apex Elevator" });
  await linkVendor(facility, vendor, { status: "pending" });
  await createTenant({ vendor: { name: "Another facility's vendor" } });

  const response = await admin.api.get("/vendors");

  expect(response.body.items).toMatchObject([
    { name: "Apex Elevator", status: "pending", employeeCount: 0 },
    { name: "Brightline Cleaning", status: "approved", employeeCount: 1 },
  ]);
});

it("lists only their own company to a vendor admin", async () => {
  const { facility, vendor, vendorAdmin } = await createTenant();
  await linkVendor(facility, (await createVendor()).vendor);

  const response = await vendorAdmin.api.get("/vendors");

  expect(response.body.items).toMatchObject([{ id: vendor.id }]);
});

it("counts for a facility only the employees submitted to it", async () => {
  const { admin, vendor } = await createTenant();
  await createEmployee(vendor);

  const response = await admin.api.get(`/vendors/${vendor.id}`);

  expect(response.body.employeeCount).toBe(1);
});

it.each(["inviteCode", "facilities"])("does not send %s to a facility", async (field) => {
  const { admin, vendor } = await createTenant();

  const response = await admin.api.get(`/vendors/${vendor.id}`).expect(200);

  expect(response.body).not.toHaveProperty(field);
});

it("shows a vendor admin one status and reason per facility", async () => {
  const { vendor, vendorAdmin } = await createTenant();
  const { facility } = await createFacility({ name: "Eastgate Medical" });
  await linkVendor(facility, vendor, { status: "denied", reason: "No contract" });

  const response = await vendorAdmin.api.get(`/vendors/${vendor.id}`);

  expect(response.body.facilities).toMatchObject([
    { name: "Eastgate Medical", status: "denied", reason: "No contract" },
    { name: "Harbor Tower", status: "approved", reason: null },
  ]);
});
