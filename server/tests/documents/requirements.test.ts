import { expect, it } from "vitest";
import { createTenant } from "../support/fixtures/tenant.js";
import { joinSecondFacility } from "../support/fixtures/vendors.js";
import { clock } from "../support/testServer.js";

async function listCompanyRequirements({ vendor, vendorAdmin }) {
  const response = await vendorAdmin.api
    .get("/document-requirements")
    .query({ ownerType: "vendor", ownerId: vendor.id });
  return response.body.facilities.flatMap(({ requirements }) => requirements);
}

it("offers an existing document to a facility that lacks it", async () => {
  const tenant = await createTenant();
  await joinSecondFacility(tenant.vendor);

  expect(await listCompanyRequirements(tenant)).toMatchObject([
    { type: "general_liability", status: "valid", shareableDocumentId: null },
    { type: "general_liability", status: "missing", shareableDocumentId: tenant.insurance.id },
  ]);
});

it("does not offer an expired document", async () => {
  const tenant = await createTenant({ insurance: { expiresOn: "2027-01-10" } });
  await joinSecondFacility(tenant.vendor);

  const [, requirement] = await listCompanyRequirements(tenant);

  expect(requirement).toMatchObject({ status: "missing", shareableDocumentId: null });
});

it("includes the reason for a rejection", async () => {
  const tenant = await createTenant({ insuranceReview: { status: "rejected", reason: "Blurry" } });

  expect(await listCompanyRequirements(tenant)).toMatchObject([
    { status: "rejected", document: { reason: "Blurry" } },
  ]);
});

it.each([
  ["2027-04-01T09:59:59Z", "valid"],
  ["2027-04-01T10:00:00Z", "expired"],
])("at %s reports a document that ends on Mar 31 in Honolulu as %s", async (instant, status) => {
  const tenant = await createTenant({
    facility: { timezone: "Pacific/Honolulu" },
    insurance: { expiresOn: "2027-03-31" },
  });
  clock.setTime(instant);

  expect(await listCompanyRequirements(tenant)).toMatchObject([{ status }]);
});

it("lists only the facilities to which an employee is submitted", async () => {
  const { vendor, employee } = await createTenant();
  await joinSecondFacility(vendor);

  const response = await employee.api
    .get("/document-requirements")
    .query({ ownerType: "employee", ownerId: employee.id });

  expect(response.body.facilities).toMatchObject([
    { facilityName: "Harbor Tower", requirements: [{ type: "photo_id", status: "valid" }] },
  ]);
});
