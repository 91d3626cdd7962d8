import { expect, it } from "vitest";
import { facilityEmployees } from "../../src/db/schema/approvals.js";
import { HOUR_MS } from "../../src/utils/durations.js";
import { createVendorDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { joinSecondFacility } from "../support/fixtures/vendors.js";
import { listAuditEvents } from "../support/rows.js";
import { clock, database } from "../support/testServer.js";

async function listDocumentIds(user, query = {}) {
  const response = await user.api.get("/documents").query(query);
  return response.body.items.map(({ id }) => id);
}

it("hides a document from a linked facility that has no review of it", async () => {
  const { vendor } = await createTenant();
  const { admin } = await joinSecondFacility(vendor);

  expect(await listDocumentIds(admin)).toEqual([]);
});

it("hides a personal document once the employee is withdrawn", async () => {
  const { admin, photoId } = await createTenant();
  await database.delete(facilityEmployees);

  expect((await admin.api.get(`/documents/${photoId.id}/file`)).status).toBe(404);
});

it("hides a personal document from a coworker", async () => {
  const { vendor, photoId } = await createTenant();
  const coworker = await createEmployee(vendor);

  expect((await coworker.api.get(`/documents/${photoId.id}`)).status).toBe(404);
});

it("lists only an employee's own documents", async () => {
  const { employee, photoId } = await createTenant();

  expect(await listDocumentIds(employee)).toEqual([photoId.id]);
});

it("gives a facility only its own review", async () => {
  const { admin, vendor, insurance } = await createTenant();
  const { facility } = await joinSecondFacility(vendor);
  await linkDocument(facility, insurance, { status: "rejected", reason: "Too low" });

  const response = await admin.api.get(`/documents/${insurance.id}`);

  expect(response.body).toMatchObject({
    status: "approved",
    reason: null,
    reviews: [{ facilityName: "Harbor Tower" }],
  });
});

it("gives the vendor one review per facility, the least favorable first", async () => {
  const { vendorAdmin, vendor, insurance } = await createTenant();
  const { facility } = await joinSecondFacility(vendor);
  await linkDocument(facility, insurance, { status: "rejected", reason: "Too low" });

  const response = await vendorAdmin.api.get(`/documents/${insurance.id}`);

  expect(response.body.reviews).toMatchObject([
    { facilityName: "Westgate Mall", status: "rejected", reason: "Too low" },
    { facilityName: "Harbor Tower", status: "approved" },
  ]);
});

it("filters by the status at the admin's own facility", async () => {
  const { admin, vendor, insurance, photoId } = await createTenant({
    photoIdReview: { status: "submitted" },
  });
  const { facility } = await joinSecondFacility(vendor);
  await linkDocument(facility, insurance, { status: "submitted" });

  expect(await listDocumentIds(admin, { status: "submitted" })).toEqual([photoId.id]);
});

it("filters by ownerType", async () => {
  const { vendorAdmin, insurance } = await createTenant();

  expect(await listDocumentIds(vendorAdmin, { ownerType: "vendor" })).toEqual([insurance.id]);
});

it("pages an owner's documents newest first", async () => {
  const { vendorAdmin, vendor, insurance } = await createTenant();
  clock.advanceTime(HOUR_MS);
  const renewal = await createVendorDocument(vendor);
  const query = { ownerId: vendor.id, limit: 1 };

  const { body: firstPage } = await vendorAdmin.api.get("/documents").query(query);

  expect(firstPage.items).toMatchObject([{ id: renewal.id }]);
  expect(await listDocumentIds(vendorAdmin, { ...query, cursor: firstPage.nextCursor })).toEqual([
    insurance.id,
  ]);
});

it("audits concurrent page requests for a personal document as one opening", async () => {
  const { admin, facility, photoId } = await createTenant();

  await Promise.all(
    Array.from({ length: 4 }, () => admin.api.get(`/documents/${photoId.id}/pages/1`)),
  );

  expect(await listAuditEvents()).toMatchObject([
    { action: "document.open", facilityId: facility.id, actorUserId: admin.userId },
  ]);
});

it("audits another opening an hour later", async () => {
  const { admin, photoId } = await createTenant();
  await admin.api.get(`/documents/${photoId.id}/file`);
  clock.advanceTime(HOUR_MS);

  await admin.api.get(`/documents/${photoId.id}/file`);

  expect(await listAuditEvents()).toHaveLength(2);
});

it("does not audit the opening of a company document", async () => {
  const { admin, insurance } = await createTenant();

  await admin.api.get(`/documents/${insurance.id}/pages/1`);

  expect(await listAuditEvents()).toEqual([]);
});
