import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { getVendorStatus } from "../support/fixtures/approvals.js";
import { linkDocument } from "../support/fixtures/documents.js";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { linkVendor } from "../support/fixtures/vendors.js";
import { listAuditEvents } from "../support/rows.js";

const SUBMITTED = { insuranceReview: { status: "submitted" } };
const APPROVAL = { status: "approved" };

function reviewDocument(admin, document, decision) {
  return admin.api.patch(`/documents/${document.id}/review`).send(decision);
}

it("approves a submitted document", async () => {
  const { admin, insurance } = await createTenant(SUBMITTED);

  const response = await reviewDocument(admin, insurance, APPROVAL);

  expect(response).toMatchObject({ status: 200, body: { status: "approved" } });
});

it("requires a reason for a rejection", async () => {
  const { admin, insurance } = await createTenant(SUBMITTED);

  const response = await reviewDocument(admin, insurance, { status: "rejected" });

  expectInvalidField(response, "reason");
});

it.each(["vendorAdmin", "employee"])("tells the %s why an ID was rejected", async (member) => {
  const tenant = await createTenant();

  await reviewDocument(tenant.admin, tenant.photoId, { status: "rejected", reason: "Too blurry" });

  expect(await listNotificationsByKind(tenant[member], "document_rejected")).toMatchObject([
    { body: "Harbor Tower rejected Photo ID for Marisol Vega: Too blurry" },
  ]);
});

it("records a repeated decision once", async () => {
  const { admin, insurance } = await createTenant(SUBMITTED);

  await reviewDocument(admin, insurance, APPROVAL);
  await reviewDocument(admin, insurance, APPROVAL).expect(200);

  expect(await listAuditEvents()).toMatchObject([{ action: "document.approve" }]);
});

it("leaves another facility's review of the same file unchanged", async () => {
  const { admin, vendor, insurance } = await createTenant(SUBMITTED);
  const { facility: otherFacility, admin: otherAdmin } = await createFacility();
  await linkVendor(otherFacility, vendor);
  await linkDocument(otherFacility, insurance, { status: "submitted" });

  await reviewDocument(admin, insurance, APPROVAL);

  const response = await otherAdmin.api.get(`/documents/${insurance.id}`);
  expect(response.body.status).toBe("submitted");
});

it("does not approve the vendor together with its last required document", async () => {
  const tenant = await createTenant({ ...SUBMITTED, facilityVendor: { status: "pending" } });

  await reviewDocument(tenant.admin, tenant.insurance, APPROVAL);

  expect(await getVendorStatus(tenant)).toBe("pending");
});

it("returns 403 when an admin reviews their own personal document", async () => {
  const { facility, employee, photoId } = await createTenant();
  const admin = await createStaffMember(facility, { role: "admin", user: employee });

  const response = await reviewDocument(admin, photoId, APPROVAL);

  expect(response).toMatchObject({ status: 403, body: { code: "self_review" } });
});
