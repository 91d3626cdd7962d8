import { expect, it } from "vitest";
import { createEmployeeDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";

const PENDING_RECORDS = {
  insuranceReview: { status: "submitted" },
  facilityVendor: { status: "pending" },
  facilityEmployee: { status: "pending" },
};
const PENDING_EMPLOYEE = {
  photoIdReview: { status: "submitted" },
  facilityEmployee: { status: "pending" },
};

it("lists documents, then vendors, then employees", async () => {
  const { admin, insurance, vendor, employee } = await createTenant(PENDING_RECORDS);

  const response = await admin.api.get("/review-items");

  expect(response.body.items).toMatchObject([
    { kind: "document", id: insurance.id, documentType: "general_liability" },
    { kind: "vendor", id: vendor.id, vendorName: "Brightline Cleaning" },
    { kind: "employee", id: employee.id, employeeName: "Marisol Vega" },
  ]);
});

it("continues from one kind to the next across pages", async () => {
  const { admin } = await createTenant(PENDING_RECORDS);
  const firstPage = await admin.api.get("/review-items").query({ limit: 2 });

  const response = await admin.api
    .get("/review-items")
    .query({ cursor: firstPage.body.nextCursor });

  expect(response.body).toMatchObject({ items: [{ kind: "employee" }], nextCursor: null });
});

it("counts only the facility's own items", async () => {
  const { admin } = await createTenant(PENDING_RECORDS);
  await createTenant(PENDING_RECORDS);

  const response = await admin.api.get("/review-counts");

  expect(response.body.pendingCount).toBe(3);
});

it("leaves out a disabled employee and their documents", async () => {
  const { admin } = await createTenant({
    ...PENDING_EMPLOYEE,
    employee: { disabledAt: new Date("2027-01-01") },
  });

  const response = await admin.api.get("/review-items");

  expect(response.body.items).toEqual([]);
});

it("leaves out the documents of a withdrawn employee", async () => {
  const { admin, facility, vendor } = await createTenant();
  const photoId = await createEmployeeDocument(await createEmployee(vendor));
  await linkDocument(facility, photoId, { status: "submitted" });

  const response = await admin.api.get("/review-items");

  expect(response.body.items).toEqual([]);
});

it("leaves out the admin's own employee record and documents", async () => {
  const { facility, employee } = await createTenant(PENDING_EMPLOYEE);
  const admin = await createStaffMember(facility, { role: "admin", user: employee });

  const response = await admin.api.get("/review-items");

  expect(response.body.items).toEqual([]);
});

it("gives a document its position and the item that follows it", async () => {
  const { admin, insurance, vendor } = await createTenant(PENDING_RECORDS);

  const response = await admin.api.get(`/documents/${insurance.id}/review`);

  expect(response.body.queue).toEqual({
    position: 1,
    itemCount: 3,
    nextItem: { kind: "vendor", id: vendor.id },
  });
});

it("follows the last item with the first", async () => {
  const { admin, insurance, employee } = await createTenant(PENDING_RECORDS);

  const response = await admin.api.get(`/employees/${employee.id}/review`);

  expect(response.body.queue.nextItem).toEqual({ kind: "document", id: insurance.id });
});
