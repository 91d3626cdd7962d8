import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createLockedTenant, getVendorStatus } from "../support/fixtures/approvals.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { linkVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

const APPROVAL = { status: "approved" };
const SUSPENSION = { status: "suspended", reason: "Contract under review" };

function decideAccess({ admin, vendor }, decision) {
  return admin.api.patch(`/vendors/${vendor.id}/access`).send(decision);
}

it("approves a pending vendor", async () => {
  const tenant = await createTenant({ facilityVendor: { status: "pending" } });

  const response = await decideAccess(tenant, APPROVAL);

  expect(response).toMatchObject({ status: 200, body: { status: "approved" } });
});

it.each(["denied", "suspended"])("requires a reason for status %s", async (status) => {
  const response = await decideAccess(await createTenant(), { status });

  expectInvalidField(response, "reason");
});

it.each(["pending", "locked"])("refuses status %s as a decision", async (status) => {
  const response = await decideAccess(await createTenant(), { status, reason: "By hand" });

  expectInvalidField(response, "status");
});

it("tells the vendor admin the reason for a suspension", async () => {
  const tenant = await createTenant();

  await decideAccess(tenant, SUSPENSION);

  expect(await listNotificationsByKind(tenant.vendorAdmin, "vendor_suspended")).toMatchObject([
    { body: "Harbor Tower suspended Brightline Cleaning: Contract under review" },
  ]);
});

it("records a repeated decision once", async () => {
  const tenant = await createTenant();

  await Promise.all([decideAccess(tenant, SUSPENSION), decideAccess(tenant, SUSPENSION)]);

  expect(await listAuditEvents()).toMatchObject([{ action: "vendor.suspend" }]);
});

it("audits the approval of a suspended vendor as a reinstatement", async () => {
  const tenant = await createTenant({ facilityVendor: SUSPENSION });

  await decideAccess(tenant, APPROVAL);

  expect(await listAuditEvents()).toMatchObject([{ action: "vendor.reinstate" }]);
});

it("leaves the vendor's status at another facility unchanged", async () => {
  const tenant = await createTenant();
  const otherTenant = { ...(await createFacility()), vendor: tenant.vendor };
  await linkVendor(otherTenant.facility, tenant.vendor);

  await decideAccess(tenant, SUSPENSION);

  expect(await getVendorStatus(otherTenant)).toBe("approved");
});

it("emits a decision to no other facility of the vendor", async () => {
  const tenant = await createTenant();
  const { facility, admin } = await createFacility();
  await linkVendor(facility, tenant.vendor);
  const socket = await connectSocket(admin);

  await decideAccess(tenant, SUSPENSION);

  expect(await socket.listChanges()).toEqual([]);
});

it("flags the open visit of a suspended vendor's employee", async () => {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location);

  await decideAccess(tenant, SUSPENSION);

  expect((await fetchVisit(tenant.security, visit)).flag).toBe("vendor_suspended");
});

it("clears the flag when the vendor is reinstated", async () => {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location);
  await decideAccess(tenant, SUSPENSION);

  await decideAccess(tenant, APPROVAL);

  expect((await fetchVisit(tenant.security, visit)).flag).toBeNull();
});

it("does not lift a lock by approving the vendor", async () => {
  const response = await decideAccess(await createLockedTenant(), APPROVAL);

  expect(response.body.status).toBe("locked");
});

it("locks a reinstated vendor whose insurance lapsed during the suspension", async () => {
  const tenant = await createTenant({
    facility: { lockoutOnExpiry: true },
    insurance: { expiresOn: "2027-01-10" },
    facilityVendor: SUSPENSION,
  });

  const response = await decideAccess(tenant, APPROVAL);

  expect(response.body.status).toBe("locked");
});
