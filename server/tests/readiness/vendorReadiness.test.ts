import { expect, it } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { createAccessWindow } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor, linkVendor } from "../support/fixtures/vendors.js";

async function getVendorReadiness({ admin, vendor }) {
  const response = await admin.api.get(`/vendors/${vendor.id}/readiness`).expect(200);
  return response.body;
}

it("lists nothing for a vendor whose employees can enter", async () => {
  expect(await getVendorReadiness(await createTenant())).toEqual({
    failures: [],
    hasAccessHours: true,
    employeeCount: 1,
    readyCount: 1,
    blockedEmployees: [],
  });
});

it("lists what blocks a vendor that has just joined", async () => {
  const { admin, facility } = await createFacility();
  const { vendor } = await createVendor();
  await linkVendor(facility, vendor, { status: "pending" });

  expect(await getVendorReadiness({ admin, vendor })).toMatchObject({
    failures: [
      { code: "vendor_not_approved" },
      { code: "document_missing", documentType: "general_liability" },
    ],
    hasAccessHours: false,
    employeeCount: 0,
  });
});

it("does not repeat the company's failures for each employee", async () => {
  const tenant = await createTenant({
    insurance: { expiresOn: "2027-01-10" },
    facilityEmployee: { status: "pending" },
  });

  expect(await getVendorReadiness(tenant)).toMatchObject({
    failures: [{ code: "document_expired" }],
    blockedEmployees: [{ failures: [{ code: "employee_not_approved" }] }],
  });
});

it("does not count a window that has ended as access hours", async () => {
  const tenant = await createTenant({ accessWindow: { toDate: "2027-01-10" } });

  expect(await getVendorReadiness(tenant)).toMatchObject({ hasAccessHours: false });
});

it("lists an employee outside the only group that has access hours", async () => {
  const tenant = await createTenant({ accessWindow: { toDate: "2027-01-10" } });
  const group = await createGroup(tenant.vendor);
  await createAccessWindow(tenant.location, tenant.vendor, { groupId: group.id });

  expect(await getVendorReadiness(tenant)).toMatchObject({
    blockedEmployees: [{ failures: [{ code: "outside_access_window" }] }],
  });
});

it("ignores windows outside a limited admin's locations", async () => {
  const { facility, vendor } = await createTenant();
  const admin = await createLobbyStaffMember(facility, "admin");

  expect(await getVendorReadiness({ admin, vendor })).toMatchObject({ hasAccessHours: false });
});

it("does not disclose an employee who is submitted only to another facility", async () => {
  const tenant = await createTenant();
  const { facility: otherFacility } = await createFacility();
  await linkVendor(otherFacility, tenant.vendor);
  await linkEmployee(otherFacility, await createEmployee(tenant.vendor));

  expect(await getVendorReadiness(tenant)).toMatchObject({
    employeeCount: 1,
    blockedEmployees: [],
  });
});
