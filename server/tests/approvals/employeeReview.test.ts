import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { reviewEmployee } from "../support/fixtures/approvals.js";
import { linkEmployee, uploadPortrait } from "../support/fixtures/employees.js";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { listNotificationsByKind } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { linkVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";

const PENDING = { facilityEmployee: { status: "pending" } };
const REJECTION = { status: "rejected", reason: "The portrait does not match the ID" };

it("approves a pending employee", async () => {
  const response = await reviewEmployee(await createTenant(PENDING), { status: "approved" });

  expect(response).toMatchObject({ status: 200, body: { status: "approved" } });
});

it("audits which portrait was approved", async () => {
  const tenant = await createTenant(PENDING);

  await reviewEmployee(tenant, { status: "approved" });

  expect(await listAuditEvents()).toMatchObject([
    { action: "employee.approve", details: { portraitId: tenant.employee.portraitId } },
  ]);
});

it.each([
  ["portraitId", { status: "approved", portraitId: undefined }],
  ["reason", { status: "rejected" }],
])("names %s when the decision lacks it", async (field, decision) => {
  const response = await reviewEmployee(await createTenant(PENDING), decision);

  expectInvalidField(response, field);
});

it("returns 409 when the portrait changed after the reviewer viewed it", async () => {
  const tenant = await createTenant(PENDING);
  await uploadPortrait(tenant.employee).expect(200);

  const response = await reviewEmployee(tenant, { status: "approved" });

  expect(response).toMatchObject({ status: 409, body: { code: "portrait_changed" } });
});

it("returns 403 when an admin reviews their own employee record", async () => {
  const { facility, employee } = await createTenant(PENDING);
  const admin = await createStaffMember(facility, { role: "admin", user: employee });

  const response = await reviewEmployee({ admin, employee }, { status: "approved" });

  expect(response).toMatchObject({ status: 403, body: { code: "self_review" } });
});

it.each(["vendorAdmin", "employee"])("tells the %s the reason for a rejection", async (member) => {
  const tenant = await createTenant(PENDING);

  await reviewEmployee(tenant, REJECTION);

  expect(await listNotificationsByKind(tenant[member], "employee_rejected")).toMatchObject([
    { body: expect.stringContaining(REJECTION.reason) },
  ]);
});

it("flags the open visit of a rejected employee", async () => {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location);

  await reviewEmployee(tenant, REJECTION);

  expect((await fetchVisit(tenant.security, visit)).flag).toBe("employee_rejected");
});

it("shows the reviewer the earlier rejection after a new portrait", async () => {
  const tenant = await createTenant(PENDING);
  await reviewEmployee(tenant, REJECTION);
  await uploadPortrait(tenant.employee).expect(200);

  const response = await tenant.admin.api.get(`/employees/${tenant.employee.id}/review`);

  expect(response.body.lastRejection).toMatchObject({
    reason: REJECTION.reason,
    reviewerName: "Dana Reyes",
  });
});

it("does not show one facility's rejection to another", async () => {
  const tenant = await createTenant(PENDING);
  const { facility, admin } = await createFacility();
  await linkVendor(facility, tenant.vendor);
  await linkEmployee(facility, tenant.employee, { status: "pending" });
  await reviewEmployee(tenant, REJECTION);

  const response = await admin.api.get(`/employees/${tenant.employee.id}/review`);

  expect(response.body.lastRejection).toBeNull();
});

it("lists the employee's unmet requirements, without the company's", async () => {
  const { admin, employee } = await createTenant({
    photoIdReview: { status: "submitted" },
    insuranceReview: { status: "submitted" },
  });

  const response = await admin.api.get(`/employees/${employee.id}/review`);

  expect(response.body.documentFailures).toMatchObject([
    { code: "document_not_approved", documentType: "photo_id" },
  ]);
});
