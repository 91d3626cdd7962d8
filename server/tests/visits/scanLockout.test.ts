import { expect, it } from "vitest";
import { facilityVendors } from "../../src/db/schema/approvals.js";
import { createEmployeeDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";

const LOCKOUT = { lockoutOnExpiry: true };
const ENDED_YESTERDAY = { expiresOn: "2027-01-10" };

it("locks the vendor and refuses entry on a scan with an expired document under lockout", async () => {
  const { employee, location } = await createTenant({
    facility: LOCKOUT,
    insurance: ENDED_YESTERDAY,
  });

  const response = await scanLocation(employee, location);

  expect(response.body).toMatchObject({
    state: "alarm",
    failures: [{ code: "vendor_locked" }, { code: "document_expired" }],
  });
  expect(await listRows(facilityVendors)).toMatchObject([{ status: "locked" }]);
});

it("raises an alarm but leaves the vendor approved without lockout", async () => {
  const { employee, location } = await createTenant({ insurance: ENDED_YESTERDAY });

  const response = await scanLocation(employee, location);

  expect(response.body.failures).toMatchObject([{ code: "document_expired" }]);
  expect(await listRows(facilityVendors)).toMatchObject([{ status: "approved" }]);
});

it.each(["approved", "submitted"])(
  "locks the vendor for a coworker's expired, %s ID before the expiry job has run",
  async (status) => {
    const { employee, facility, location, vendor } = await createTenant({ facility: LOCKOUT });
    const coworker = await createEmployee(vendor);
    await linkEmployee(facility, coworker);
    await linkDocument(facility, await createEmployeeDocument(coworker, ENDED_YESTERDAY), {
      status,
    });

    const response = await scanLocation(employee, location);

    expect(response.body.failures).toEqual([{ code: "vendor_locked" }]);
  },
);

it("lifts a lock whose replacement document became valid today", async () => {
  const { employee, location } = await createTenant({
    facility: LOCKOUT,
    facilityVendor: { status: "locked" },
    insurance: { issuedOn: "2027-01-11" },
  });

  expect((await scanLocation(employee, location)).body.state).toBe("requested");
});
