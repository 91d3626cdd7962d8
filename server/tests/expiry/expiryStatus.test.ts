import { expect, it } from "vitest";
import {
  createLockedTenant,
  createRenewal,
  createTenantLockedByPhotoId,
} from "../support/fixtures/approvals.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";

const IN_7_DAYS = { expiresOn: "2027-01-18" };

async function getExpiryStatus(user) {
  const response = await user.api.get("/expiry-status").expect(200);
  return response.body;
}

it.each([
  [true, ["Harbor Tower"]],
  [false, []],
])(
  "with lockoutOnExpiry %s, a warning names %j as locking out",
  async (lockoutOnExpiry, lockoutFacilityNames) => {
    const { vendorAdmin } = await createTenant({
      facility: { lockoutOnExpiry },
      insurance: IN_7_DAYS,
    });

    const { warnings } = await getExpiryStatus(vendorAdmin);

    expect(warnings).toMatchObject([{ daysLeft: 7, lockoutFacilityNames }]);
  },
);

it("says when a renewal awaits review", async () => {
  const tenant = await createTenant({ insurance: IN_7_DAYS });
  await createRenewal(tenant);

  const { warnings } = await getExpiryStatus(tenant.vendorAdmin);

  expect(warnings).toMatchObject([{ hasSubmittedRenewal: true }]);
});

it("shows an employee the warnings of their own documents only", async () => {
  const { employee, photoId } = await createTenant({ insurance: IN_7_DAYS, photoId: IN_7_DAYS });

  const { warnings } = await getExpiryStatus(employee);

  expect(warnings).toMatchObject([{ document: { id: photoId.id } }]);
});

it("shows a locked vendor which document caused the lock", async () => {
  const { vendorAdmin, insurance } = await createLockedTenant();

  const { locks } = await getExpiryStatus(vendorAdmin);

  expect(locks).toMatchObject([
    { facilityName: "Harbor Tower", document: { id: insurance.id, expiresOn: "2027-01-10" } },
  ]);
});

it("does not show an employee the coworker's document that caused a lock", async () => {
  const { facility, vendor } = await createTenantLockedByPhotoId();
  const coworker = await createEmployee(vendor);
  await linkEmployee(facility, coworker);

  const { locks } = await getExpiryStatus(coworker);

  expect(locks).toMatchObject([{ facilityName: "Harbor Tower", document: null }]);
});

it("shows an employee no lock at a facility to which they are not submitted", async () => {
  const { vendor } = await createLockedTenant();

  const { locks } = await getExpiryStatus(await createEmployee(vendor));

  expect(locks).toEqual([]);
});
