import { expect, it } from "vitest";
import { reviewEmployee } from "../support/fixtures/approvals.js";
import { uploadCertificate, uploadPhotoId } from "../support/fixtures/documents.js";
import { uploadPortrait } from "../support/fixtures/employees.js";
import { buildAccessWindowBody } from "../support/fixtures/schedule.js";
import { createUser } from "../support/fixtures/users.js";
import { grantVisit, scanLocation } from "../support/fixtures/visits.js";

// Uses only the required inputs of each route, no X-Membership-Id, and no inserted record but users.

async function fetchBody(request) {
  const response = await request;
  expect(response.ok, response.text).toBe(true);
  return response.body;
}

async function registerFacility() {
  const admin = await createUser();
  const facility = await fetchBody(
    admin.api.post("/facilities").send({ name: "Harbor Tower", timezone: "America/New_York" }),
  );
  const location = await fetchBody(
    admin.api.post("/locations").send({ name: "Loading dock", lat: 40, lng: -74 }),
  );
  return { admin, facility, location };
}

async function registerVendor({ inviteCode }) {
  const vendorAdmin = await createUser();
  const vendor = await fetchBody(
    vendorAdmin.api.post("/vendors").send({ name: "Apex", contactEmail: "office@example.com" }),
  );
  await vendorAdmin.api.post("/facilities/join").send({ inviteCode }).expect(200);
  return { vendorAdmin, vendor };
}

async function registerEmployee({ inviteCode }) {
  const user = await createUser();
  const { id } = await fetchBody(
    user.api.post("/vendors/join").send({ inviteCode, fullName: "Ana Ruiz" }),
  );
  return { ...user, ...(await fetchBody(uploadPortrait({ ...user, id }))) };
}

async function submitCredentials(tenant) {
  const { facility, vendorAdmin, employee } = tenant;
  await uploadCertificate(tenant).expect(201);
  await uploadPhotoId(employee).expect(201);
  await vendorAdmin.api
    .post(`/employees/${employee.id}/submit`)
    .send({ facilityId: facility.id })
    .expect(200);
}

async function approveAccess(tenant) {
  const { admin, vendor } = tenant;
  const approval = { status: "approved" };
  const { items: documents } = await fetchBody(admin.api.get("/documents?status=submitted"));
  for (const { id } of documents) {
    await admin.api.patch(`/documents/${id}/review`).send(approval).expect(200);
  }
  await admin.api.patch(`/vendors/${vendor.id}/access`).send(approval).expect(200);
  await reviewEmployee(tenant, approval).expect(200);
  await admin.api.post("/access-windows").send(buildAccessWindowBody(tenant)).expect(201);
}

it("leads from an empty database to a granted visit", async () => {
  const { admin, facility, location } = await registerFacility();
  const { vendorAdmin, vendor } = await registerVendor(facility);
  const employee = await registerEmployee(vendor);
  await submitCredentials({ facility, vendor, vendorAdmin, employee });
  await approveAccess({ admin, location, vendor, employee });

  await grantVisit(admin, await fetchBody(scanLocation(employee, location)));

  const { items: visits } = await fetchBody(admin.api.get("/visits?state=granted"));
  expect(visits).toMatchObject([{ employeeName: "Ana Ruiz", vendorName: "Apex" }]);
});
