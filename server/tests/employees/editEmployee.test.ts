import { describe, expect, it } from "vitest";
import { invitations } from "../../src/db/schema/invitations.js";
import { linkEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor } from "../support/fixtures/vendors.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { mailGateway, runPendingJobs } from "../support/testServer.js";

function enrollEmployee(vendorAdmin, values = {}) {
  return vendorAdmin.api.post("/employees").send({ fullName: "Noah Kim", ...values });
}

function updateEmployee(member, employee, changes) {
  return member.api.patch(`/employees/${employee.id}`).send(changes);
}

describe("enrolling", () => {
  it("creates an employee with status invited", async () => {
    const { vendorAdmin } = await createVendor();

    const response = await enrollEmployee(vendorAdmin);

    expect(response).toMatchObject({ status: 201, body: { status: "invited", facilities: [] } });
  });

  it("emails an invitation to the normalized address", async () => {
    const { vendorAdmin } = await createVendor();

    await enrollEmployee(vendorAdmin, { email: " Noah@Example.com " });
    await runPendingJobs();

    expect(mailGateway.messages.flatMap(({ to }) => to)).toEqual(["noah@example.com"]);
  });

  it("returns 409 for the email address of another employee", async () => {
    const { vendorAdmin, employee } = await createTenant();

    const response = await enrollEmployee(vendorAdmin, { email: employee.email });

    expect(response).toMatchObject({ status: 409, body: { code: "employee_email_taken" } });
  });

  it("refuses a disabled group", async () => {
    const { vendor, vendorAdmin } = await createVendor();
    const group = await createGroup(vendor, { active: false });

    const response = await enrollEmployee(vendorAdmin, { groupId: group.id });

    expect(response).toMatchObject({ status: 400, body: { code: "group_disabled" } });
  });

  it("emits nothing to the vendor's facility", async () => {
    const { admin, vendorAdmin } = await createTenant();
    const socket = await connectSocket(admin);

    await enrollEmployee(vendorAdmin);

    expect(await socket.listChanges()).toEqual([]);
  });
});

describe("changing the name", () => {
  it("returns the employee to pending at every facility", async () => {
    const { employee } = await createTenant();
    await linkEmployee((await createFacility()).facility, employee);

    const response = await updateEmployee(employee, employee, { fullName: "Marisol Ortiz" });

    expect(response.body.facilities).toMatchObject([{ status: "pending" }, { status: "pending" }]);
  });

  it("keeps the approval when the name is the same", async () => {
    const { employee } = await createTenant();

    const response = await updateEmployee(employee, employee, { fullName: employee.fullName });

    expect(response.body.status).toBe("approved");
  });

  it.each(["admin", "vendorAdmin"])("notifies the %s", async (memberName) => {
    const tenant = await createTenant();
    await updateEmployee(tenant.employee, tenant.employee, { fullName: "Marisol Ortiz" });

    expect(await fetchNotifications(tenant[memberName])).toMatchObject([
      { kind: "employee_identity_changed" },
    ]);
  });

  it("shows the reviewer an earlier rejection", async () => {
    const { admin, employee } = await createTenant({
      facilityEmployee: { status: "rejected", reason: "Barred" },
    });
    await updateEmployee(employee, employee, { fullName: "Marisol Ortiz" });

    const response = await admin.api.get(`/employees/${employee.id}`);

    expect(response.body).toMatchObject({ status: "pending", reason: "Barred" });
  });

  it("is audited for the facility", async () => {
    const { facility, employee } = await createTenant();

    await updateEmployee(employee, employee, { fullName: "Marisol Ortiz" });

    expect(await listAuditEvents()).toMatchObject([
      {
        action: "employee.update",
        facilityId: facility.id,
        details: { changedFields: ["fullName"] },
      },
    ]);
  });
});

describe("changing the email address", () => {
  it("replaces the invitation", async () => {
    const { vendorAdmin } = await createVendor();
    const { body: employee } = await enrollEmployee(vendorAdmin, { email: "old@example.com" });

    await updateEmployee(vendorAdmin, employee, { email: "new@example.com" });

    expect(await listRows(invitations)).toMatchObject([{ email: "new@example.com" }]);
  });

  it("unlinks the account", async () => {
    const { vendorAdmin, employee } = await createTenant();
    await updateEmployee(vendorAdmin, employee, { email: null });

    const response = await employee.api.get(`/employees/${employee.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: "membership_not_found" } });
  });

  it("disconnects the account's socket", async () => {
    const { vendorAdmin, employee } = await createTenant();
    const socket = await connectSocket(employee);

    await updateEmployee(vendorAdmin, employee, { email: "new@example.com" });

    expect(await socket.disconnection).toBe("io server disconnect");
  });
});

describe("changing the group", () => {
  it("keeps the approval", async () => {
    const { vendor, vendorAdmin, employee } = await createTenant();
    const group = await createGroup(vendor, { name: "Night crew" });

    const response = await updateEmployee(vendorAdmin, employee, { groupId: group.id });

    expect(response.body).toMatchObject({ groupName: "Night crew", status: "approved" });
  });

  it("returns 404 for another vendor's group", async () => {
    const { vendorAdmin, employee } = await createTenant();
    const group = await createGroup((await createVendor()).vendor);

    const response = await updateEmployee(vendorAdmin, employee, { groupId: group.id });

    expect(response.status).toBe(404);
  });
});

it.each(["email", "groupId"])("returns 403 when an employee changes their %s", async (field) => {
  const { employee } = await createTenant();

  const response = await updateEmployee(employee, employee, { [field]: null });

  expect(response.status).toBe(403);
});
