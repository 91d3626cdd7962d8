import { describe, expect, it } from "vitest";
import { createEmployeeDocument } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { connectSocket } from "../support/socketClient.js";

async function createLinkedVendor(linkValues = {}) {
  const fixture = { ...(await createFacility()), ...(await createVendor()) };
  await linkVendor(fixture.facility, fixture.vendor, linkValues);
  return fixture;
}

async function enrollWithoutPortrait({ vendorAdmin }) {
  return (await vendorAdmin.api.post("/employees").send({ fullName: "Noah Kim" })).body;
}

function submitEmployee({ vendorAdmin, facility }, employee) {
  return vendorAdmin.api.post(`/employees/${employee.id}/submit`).send({ facilityId: facility.id });
}

function submitBatch({ vendorAdmin, facility }, employees) {
  const employeeIds = employees.map(({ id }) => id);
  return vendorAdmin.api.post("/employees/submit").send({ facilityId: facility.id, employeeIds });
}

describe("one employee", () => {
  it("becomes pending at the facility", async () => {
    const fixture = await createLinkedVendor();

    const response = await submitEmployee(fixture, await createEmployee(fixture.vendor));

    expect(response.body.facilities).toMatchObject([{ name: "Harbor Tower", status: "pending" }]);
  });

  it("needs a portrait", async () => {
    const fixture = await createLinkedVendor();

    const response = await submitEmployee(fixture, await enrollWithoutPortrait(fixture));

    expect(response).toMatchObject({ status: 409, body: { code: "submission_portrait_required" } });
  });

  it("is refused while disabled", async () => {
    const fixture = await createLinkedVendor();
    const employee = await createEmployee(fixture.vendor, { disabledAt: new Date() });

    const response = await submitEmployee(fixture, employee);

    expect(response).toMatchObject({ status: 409, body: { code: "submission_disabled" } });
  });

  it("is refused by a facility that denied the vendor", async () => {
    const fixture = await createLinkedVendor({ status: "denied" });

    const response = await submitEmployee(fixture, await createEmployee(fixture.vendor));

    expect(response).toMatchObject({ status: 409, body: { code: "submission_denied" } });
  });

  it("shares only the documents of the required types", async () => {
    const fixture = await createLinkedVendor();
    const employee = await createEmployee(fixture.vendor);
    await createEmployeeDocument(employee, { type: "photo_id" });
    await createEmployeeDocument(employee, { type: "criminal_record" });
    await submitEmployee(fixture, employee);

    const response = await fixture.admin.api.get("/documents");

    expect(response.body.items).toMatchObject([{ type: "photo_id" }]);
  });

  it.each([
    ["approved", "approved"],
    ["rejected", "pending"],
  ])("with status %s is %s after another submission", async (status, expectedStatus) => {
    const tenant = await createTenant({ facilityEmployee: { status } });

    const response = await submitEmployee(tenant, tenant.employee);

    expect(response.body.status).toBe(expectedStatus);
  });

  it("keeps an earlier rejection visible after a withdrawal", async () => {
    const tenant = await createTenant({ facilityEmployee: { status: "pending" } });
    const { admin, vendorAdmin, facility, employee } = tenant;
    await admin.api
      .patch(`/employees/${employee.id}/review`)
      .send({ status: "rejected", portraitId: employee.portraitId, reason: "Barred" });
    await vendorAdmin.api
      .post(`/employees/${employee.id}/withdraw`)
      .send({ facilityId: facility.id });
    await submitEmployee(tenant, employee);

    const response = await admin.api.get(`/employees/${employee.id}`);

    expect(response.body).toMatchObject({ status: "pending", reason: "Barred" });
  });

  it("emits nothing to the employee's other facility", async () => {
    const { admin, vendor, vendorAdmin, employee } = await createTenant();
    const { facility } = await createFacility({ name: "Eastgate Medical" });
    await linkVendor(facility, vendor);
    const socket = await connectSocket(admin);

    await submitEmployee({ vendorAdmin, facility }, employee);

    expect(await socket.listChanges()).toEqual([]);
  });
});

describe("a batch", () => {
  it("causes one notification", async () => {
    const fixture = await createLinkedVendor();
    await submitBatch(fixture, [
      await createEmployee(fixture.vendor),
      await createEmployee(fixture.vendor),
    ]);

    expect(await fetchNotifications(fixture.admin)).toMatchObject([
      { body: "Brightline Cleaning submitted 2 employees for approval." },
    ]);
  });

  it("is not submitted at all when one member has no portrait", async () => {
    const fixture = await createLinkedVendor();
    await submitBatch(fixture, [
      await createEmployee(fixture.vendor),
      await enrollWithoutPortrait(fixture),
    ]);

    const response = await fixture.admin.api.get("/employees");

    expect(response.body.items).toEqual([]);
  });

  it("is submitted once by concurrent requests", async () => {
    const fixture = await createLinkedVendor();
    const employees = [await createEmployee(fixture.vendor), await createEmployee(fixture.vendor)];

    const responses = await Promise.all([
      submitBatch(fixture, employees),
      submitBatch(fixture, employees),
    ]);

    expect(responses.map(({ body }) => body.submittedCount).sort()).toEqual([0, 2]);
  });
});
