import { expect, it } from "vitest";
import { createRenewal } from "../support/fixtures/approvals.js";
import { createEmployeeDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";

const IN_7_DAYS = { expiresOn: "2027-01-18" };

it("lists the facility's expiring documents, soonest first", async () => {
  const { admin } = await createTenant({
    insurance: { expiresOn: "2027-02-01" },
    photoId: IN_7_DAYS,
  });
  await createTenant({ insurance: IN_7_DAYS });

  const response = await admin.api.get("/expiring-documents");

  expect(response.body.items).toMatchObject([
    { type: "photo_id", ownerName: "Marisol Vega", daysLeft: 7 },
    { type: "general_liability", ownerName: "Brightline Cleaning", daysLeft: 21 },
  ]);
});

it.each([
  ["2027-01-10", 0],
  ["2027-01-11", 1],
  ["2027-02-10", 1],
  ["2027-02-11", 0],
])("on January 11, expiresOn %s gives an expiringCount of %i", async (expiresOn, expectedCount) => {
  const { admin } = await createTenant({ insurance: { expiresOn } });

  const response = await admin.api.get("/review-counts");

  expect(response.body.expiringCount).toBe(expectedCount);
});

it("leaves out a document with an approved replacement", async () => {
  const tenant = await createTenant({ insurance: IN_7_DAYS });
  await createRenewal(tenant, { status: "approved" });

  const response = await tenant.admin.api.get("/expiring-documents");

  expect(response.body.items).toEqual([]);
});

it("leaves out the documents of a withdrawn employee", async () => {
  const { admin, facility, vendor } = await createTenant();
  await linkDocument(
    facility,
    await createEmployeeDocument(await createEmployee(vendor), IN_7_DAYS),
  );

  const response = await admin.api.get("/expiring-documents");

  expect(response.body.items).toEqual([]);
});
