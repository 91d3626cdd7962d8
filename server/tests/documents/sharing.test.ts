import { expect, it } from "vitest";
import { runInTransaction } from "../../src/db/unitOfWork.js";
import {
  shareRequiredEmployeeDocuments,
  shareUnsharedCompanyDocuments,
} from "../../src/modules/documents/shareDocuments.js";
import { createEmployeeDocument, createVendorDocument } from "../support/fixtures/documents.js";
import { linkEmployee } from "../support/fixtures/employees.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { joinSecondFacility } from "../support/fixtures/vendors.js";
import { dependencies } from "../support/testServer.js";

function shareDocument(user, document, facility) {
  return user.api.post(`/documents/${document.id}/share`).send({ facilityId: facility.id });
}

function buildActor({ vendor, vendorAdmin }) {
  return { ...vendorAdmin, role: "vendor_admin", vendorId: vendor.id };
}

it("submits a shared document for review although another facility approved it", async () => {
  const { vendor, vendorAdmin, insurance } = await createTenant();
  const { facility, admin } = await joinSecondFacility(vendor);

  await shareDocument(vendorAdmin, insurance, facility);

  expect((await admin.api.get(`/documents/${insurance.id}`)).body.status).toBe("submitted");
});

it("notifies the admins once when a document is shared twice", async () => {
  const { vendor, vendorAdmin, insurance } = await createTenant();
  const { facility, admin } = await joinSecondFacility(vendor);

  await shareDocument(vendorAdmin, insurance, facility);
  await shareDocument(vendorAdmin, insurance, facility);

  expect(await fetchNotifications(admin)).toHaveLength(1);
});

it("keeps a rejection when the document is shared again", async () => {
  const { facility, vendorAdmin, insurance } = await createTenant({
    insuranceReview: { status: "rejected" },
  });

  const response = await shareDocument(vendorAdmin, insurance, facility);

  expect(response.body.status).toBe("rejected");
});

it("returns 404 for a facility to which the employee is not submitted", async () => {
  const { vendor, employee, photoId } = await createTenant();
  const { facility } = await joinSecondFacility(vendor);

  expect((await shareDocument(employee, photoId, facility)).status).toBe(404);
});

it("shares only unshared company documents with a joined facility", async () => {
  const tenant = await createTenant();
  const unsharedDocument = await createVendorDocument(tenant.vendor);
  const { facility, admin } = await joinSecondFacility(tenant.vendor);

  await runInTransaction(dependencies, (unitOfWork) =>
    shareUnsharedCompanyDocuments(unitOfWork, buildActor(tenant), {
      vendorId: tenant.vendor.id,
      facilityId: facility.id,
    }),
  );

  expect((await admin.api.get("/documents")).body.items).toMatchObject([
    { id: unsharedDocument.id },
  ]);
});

it("shares only the required types of a submitted employee's documents", async () => {
  const tenant = await createTenant();
  await createEmployeeDocument(tenant.employee, { type: "criminal_record" });
  const { facility, admin } = await joinSecondFacility(tenant.vendor);
  await linkEmployee(facility, tenant.employee);

  await runInTransaction(dependencies, (unitOfWork) =>
    shareRequiredEmployeeDocuments(unitOfWork, buildActor(tenant), {
      employeeId: tenant.employee.id,
      facilityId: facility.id,
    }),
  );

  expect((await admin.api.get("/documents")).body.items).toMatchObject([{ type: "photo_id" }]);
});
