import { expect, it } from "vitest";
import { facilityUsers } from "../../src/db/schema/facilities.js";
import { vendorUsers } from "../../src/db/schema/vendors.js";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, createVendorAdmin } from "../support/fixtures/vendors.js";
import { listRows } from "../support/rows.js";

const LAST_ADMIN_RESPONSE = { status: 409, body: { code: "last_admin" } };

it.each(["admin", "vendorAdmin"])("refuses to remove the last %s", async (memberName) => {
  const member = (await createTenant())[memberName];

  const response = await member.api.delete(`/staff/${member.membershipId}`);

  expect(response).toMatchObject(LAST_ADMIN_RESPONSE);
});

it("refuses to demote the last admin", async () => {
  const { admin } = await createFacility();

  const response = await admin.api.patch(`/staff/${admin.membershipId}`).send({ role: "security" });

  expect(response).toMatchObject(LAST_ADMIN_RESPONSE);
});

it("refuses to limit the last admin of all locations", async () => {
  const { admin, facility, location } = await createFacility();
  const locationIds = [location.id];
  await createStaffMember(facility, { role: "admin", locationIds });

  const response = await admin.api.patch(`/staff/${admin.membershipId}`).send({ locationIds });

  expect(response).toMatchObject(LAST_ADMIN_RESPONSE);
});

it("lets a vendor admin leave when another remains", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const { membershipId } = await createVendorAdmin(vendor);

  await vendorAdmin.api.delete(`/staff/${vendorAdmin.membershipId}`);

  expect(await listRows(vendorUsers)).toMatchObject([{ id: membershipId }]);
});

it.each([
  [
    "demotes themselves",
    ({ api, membershipId }) => api.patch(`/staff/${membershipId}`).send({ role: "security" }),
  ],
  ["removes themselves", ({ api, membershipId }) => api.delete(`/staff/${membershipId}`)],
  ["deletes their account", ({ api }) => api.delete("/me")],
])("keeps one admin when each of five concurrently %s", async (_description, sendRequest) => {
  const { admin, facility } = await createFacility();
  const otherAdmins = await Promise.all(
    Array.from({ length: 4 }, () => createStaffMember(facility, { role: "admin" })),
  );

  await Promise.all([admin, ...otherAdmins].map(sendRequest));

  const staff = await listRows(facilityUsers);
  expect(staff.filter(({ role }) => role === "admin")).toHaveLength(1);
});
