import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";
import { documents } from "../../src/db/schema/documents.js";
import { UnavailableError } from "../../src/errors.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { uploadCertificate, uploadPhotoId } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { SAMPLE_JPEG } from "../support/fixtures/images.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createPdf } from "../support/fixtures/pdfs.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, joinSecondFacility } from "../support/fixtures/vendors.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { fileGateway } from "../support/testServer.js";

it("submits an upload to the owner's only facility", async () => {
  const tenant = await createTenant();

  const response = await uploadCertificate(tenant, { eachOccurrenceAmount: 2_000_000 });

  expect(response).toMatchObject({
    status: 201,
    body: {
      eachOccurrenceAmount: 2_000_000,
      reviews: [{ facilityId: tenant.facility.id, status: "submitted" }],
    },
  });
});

it("requires facilityIds when the owner has several facilities", async () => {
  const tenant = await createTenant();
  await joinSecondFacility(tenant.vendor);

  const response = await uploadCertificate(tenant);

  expectInvalidField(response, "facilityIds");
});

it("submits an upload only to the facilities in facilityIds", async () => {
  const tenant = await createTenant();
  const { facility } = await joinSecondFacility(tenant.vendor);

  const response = await uploadCertificate(tenant, { facilityIds: facility.id });

  expect(response.body.reviews).toMatchObject([{ facilityId: facility.id }]);
});

it("accepts facilityIds as a repeated field", async () => {
  const tenant = await createTenant();
  const { facility } = await joinSecondFacility(tenant.vendor);

  const response = await uploadCertificate(tenant, {
    facilityIds: [tenant.facility.id, facility.id],
  });

  expect(response.body.reviews).toHaveLength(2);
});

it("shares the upload of an unsubmitted employee with no facility", async () => {
  const { vendor } = await createTenant();

  const response = await uploadPhotoId(await createEmployee(vendor));

  expect(response.body).toMatchObject({ status: null, reviews: [] });
});

it("returns 404 when an employee uploads for the company", async () => {
  const { vendor, employee } = await createTenant();

  const response = await uploadPhotoId(employee, { ownerType: "vendor", ownerId: vendor.id });

  expect(response.status).toBe(404);
});

it("accepts a past expiresOn and reports the document as expired", async () => {
  const response = await uploadCertificate(await createTenant(), { expiresOn: "2027-01-10" });

  expect(response.body.reviews).toMatchObject([{ status: "submitted", validity: "expired" }]);
});

it.each([
  ["expiresOn", { expiresOn: undefined }],
  ["expiresOn", { expiresOn: "2027-02-30" }],
  ["expiresOn", { issuedOn: "2027-03-01", expiresOn: "2027-03-01" }],
  ["issuedOn", { issuedOn: "0000-01-01" }],
  ["type", { type: "passport" }],
  ["eachOccurrenceAmount", { eachOccurrenceAmount: "1e30" }],
  ["id", { id: "../other" }],
])("names %s and stores nothing for %j", async (field, values) => {
  const writeFile = vi.spyOn(fileGateway, "writeFile");

  const response = await uploadCertificate(await createVendor(), values);

  expectInvalidField(response, field);
  expect(writeFile).not.toHaveBeenCalled();
});

it("keeps the first file when an id is repeated with another", async () => {
  const tenant = await createVendor();
  const content = await createPdf();
  const { body: first } = await uploadCertificate(tenant, { id: randomUUID(), content });

  const { body: second } = await uploadCertificate(tenant, { id: first.id, content: SAMPLE_JPEG });

  expect(second).toEqual(first);
  expect((await tenant.vendorAdmin.api.get(`/documents/${first.id}/file`)).body).toEqual(content);
});

it("creates one document from ten concurrent uploads with the same id", async () => {
  const tenant = await createTenant();
  const id = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => uploadCertificate(tenant, { id })),
  );

  expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(id));
  expect(await listAuditEvents()).toMatchObject([{ action: "document.upload", subjectId: id }]);
  expect((await tenant.vendorAdmin.api.get(`/documents/${id}/file`)).status).toBe(200);
});

it("stores no document when its file cannot be written", async () => {
  vi.spyOn(fileGateway, "writeFile").mockRejectedValue(new UnavailableError("Storage is down"));

  const response = await uploadCertificate(await createVendor());

  expect(response.status).toBe(503);
  expect(await listRows(documents)).toEqual([]);
});

it("notifies the facility's admins", async () => {
  const tenant = await createTenant();

  const { body: document } = await uploadCertificate(tenant);

  expect(await fetchNotifications(tenant.admin)).toMatchObject([
    { kind: "document_submitted", subjectId: document.id },
  ]);
});

it("emits the upload only to the facility that receives it", async () => {
  const tenant = await createTenant();
  const second = await joinSecondFacility(tenant.vendor);
  const receiverSocket = await connectSocket(second.admin);
  const otherSocket = await connectSocket(tenant.admin);

  const { body } = await uploadCertificate(tenant, { facilityIds: second.facility.id });

  expect(await receiverSocket.listChanges()).toContainEqual({
    entityType: "document",
    entityId: body.id,
  });
  expect(await otherSocket.listChanges()).toEqual([]);
});
