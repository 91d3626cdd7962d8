import { expect, it } from "vitest";
import { documents } from "../../src/db/schema/documents.js";
import { invitations } from "../../src/db/schema/invitations.js";
import { vendors } from "../../src/db/schema/vendors.js";
import { applyFileRetention } from "../../src/modules/retention/applyFileRetention.js";
import { DAY_MS } from "../../src/utils/durations.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit, fetchVisit, scanLocation } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";
import { clock, dependencies } from "../support/testServer.js";

it.each([
  ["admin", "Harbor Tower"],
  ["vendorAdmin", "Brightline Cleaning"],
])("requires the last %s to hand over %s first", async (memberName, organizationName) => {
  const tenant = await createTenant();

  const response = await tenant[memberName].api.delete("/me");

  expect(response).toMatchObject({
    status: 409,
    body: { code: "handover_required", details: { organizationName } },
  });
});

it("deletes an admin who has handed over", async () => {
  const { admin, security } = await createFacility();
  await admin.api.patch(`/staff/${security.membershipId}`).send({ role: "admin" });

  const response = await admin.api.delete("/me");

  expect(response.status).toBe(204);
});

it("deletes the last admin of a vendor whose employees are all disabled", async () => {
  const { vendorAdmin } = await createTenant({ employee: { disabledAt: clock.getCurrentTime() } });

  const response = await vendorAdmin.api.delete("/me");

  expect(response.status).toBe(204);
});

it("invalidates the invite code of an organization that loses its only member", async () => {
  const { vendor, vendorAdmin } = await createVendor();

  await vendorAdmin.api.delete("/me");

  const [{ inviteCode }] = await listRows(vendors);
  expect(inviteCode).not.toBe(vendor.inviteCode);
});

it("revokes the invitations of an organization that loses its only member", async () => {
  const { vendorAdmin } = await createVendor();
  await vendorAdmin.api
    .post("/invitations")
    .send({ email: "ana@example.com", role: "vendor_admin" })
    .expect(201);

  await vendorAdmin.api.delete("/me");

  expect(await listRows(invitations)).toEqual([]);
});

it("deletes the personal files of a vendor's employees 365 days after its only member", async () => {
  const { vendorAdmin, insurance } = await createTenant({ employee: { userId: null } });
  await vendorAdmin.api.delete("/me").expect(204);
  clock.advanceTime(365 * DAY_MS);

  await applyFileRetention(dependencies);

  expect(await listRows(documents)).toEqual([insurance]);
});

it("flags the open visits of a vendor that loses its only member", async () => {
  const tenant = await createTenant({ employee: { userId: null } });
  const visit = await createGrantedVisit(tenant.employee, tenant.location);

  await tenant.vendorAdmin.api.delete("/me").expect(204);

  expect((await fetchVisit(tenant.security, visit)).flag).toBe("employee_disabled");
});

it("stops recognizing the QR codes of a facility that loses its only member", async () => {
  const { admin, security, employee, location } = await createTenant();
  await admin.api.delete(`/staff/${security.membershipId}`);

  await admin.api.delete("/me").expect(204);

  expect((await scanLocation(employee, location)).body.code).toBe("code_not_recognized");
});
