import { expect, it } from "vitest";
import {
  createLockedTenant,
  createRenewal,
  getVendorStatus,
  triggerExpiryJob,
} from "../support/fixtures/approvals.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, fetchVisit, scanLocation } from "../support/fixtures/visits.js";

const LOCKOUT = { lockoutOnExpiry: true };
const EXPIRED = { expiresOn: "2027-01-10" };

async function approveRenewal(tenant, values) {
  const { id } = await createRenewal(tenant, values);
  await tenant.admin.api.patch(`/documents/${id}/review`).send({ status: "approved" }).expect(200);
}

it.each(["insurance", "photoId"])(
  "locks the vendor and refuses a scan with an expired %s (acceptance check 5)",
  async (documentName) => {
    const tenant = await createTenant({ facility: LOCKOUT, [documentName]: EXPIRED });

    const response = await scanLocation(tenant.employee, tenant.location);

    expect(response.body).toMatchObject({
      state: "alarm",
      failures: expect.arrayContaining([expect.objectContaining({ code: "vendor_locked" })]),
    });
    expect(await getVendorStatus(tenant)).toBe("locked");
  },
);

it("does not lock without lockoutOnExpiry", async () => {
  const tenant = await createTenant({ insurance: EXPIRED });

  await triggerExpiryJob();

  expect(await getVendorStatus(tenant)).toBe("approved");
});

it("shows the facility the lapsed document", async () => {
  const { admin, vendor, insurance } = await createLockedTenant();

  const response = await admin.api.get(`/vendors/${vendor.id}`);

  expect(response.body).toMatchObject({
    status: "locked",
    lock: { document: { id: insurance.id } },
  });
});

it.each(["admin", "vendorAdmin"])("tells the %s which document caused the lock", async (member) => {
  const tenant = await createLockedTenant();

  expect(await listNotificationsByKind(tenant[member], "vendor_locked")).toMatchObject([
    {
      body: expect.stringContaining("General liability for Brightline Cleaning expired on Jan 10"),
    },
  ]);
});

it("flags the open visit of a locked vendor's employee", async () => {
  const { employee, location, security } = await createTenant({
    facility: LOCKOUT,
    insurance: EXPIRED,
  });
  const visit = await createGrantedVisit(employee, location);

  await triggerExpiryJob();

  expect((await fetchVisit(security, visit)).flag).toBe("vendor_locked");
});

it("lifts the lock when a renewal is approved", async () => {
  const tenant = await createLockedTenant();

  await approveRenewal(tenant);

  expect(await getVendorStatus(tenant)).toBe("approved");
});

it.each(["admin", "vendorAdmin"])("tells the %s when the lock lifts", async (member) => {
  const tenant = await createLockedTenant();

  await approveRenewal(tenant);

  expect(await listNotificationsByKind(tenant[member], "vendor_unlocked")).toHaveLength(1);
});

it.each([
  ["2027-01-15T04:59:00Z", "locked"],
  ["2027-01-15T05:00:00Z", "approved"],
])("at %s a vendor whose renewal starts January 15 is %s", async (instant, expectedStatus) => {
  const tenant = await createLockedTenant();
  await approveRenewal(tenant, { issuedOn: "2027-01-15" });

  await triggerExpiryJob(instant);

  expect(await getVendorStatus(tenant)).toBe(expectedStatus);
});

it.each(["2027-06-20", "2027-06-30", "2027-07-01"])(
  "does not lock on %s a vendor that renewed early from July 1",
  async (date) => {
    const tenant = await createTenant({
      facility: LOCKOUT,
      insurance: { expiresOn: "2027-06-30" },
    });
    await approveRenewal(tenant, { issuedOn: "2027-07-01" });

    await triggerExpiryJob(`${date}T04:00:00Z`);

    expect(await getVendorStatus(tenant)).toBe("approved");
  },
);
