import { expect, it, vi } from "vitest";
import { facilityVendors } from "../../src/db/schema/approvals.js";
import { documents } from "../../src/db/schema/documents.js";
import { portraits } from "../../src/db/schema/employees.js";
import { vendors } from "../../src/db/schema/vendors.js";
import { visits } from "../../src/db/schema/visits.js";
import { createTenantLockedByPhotoId } from "../support/fixtures/approvals.js";
import { uploadPhotoId } from "../support/fixtures/documents.js";
import { createEmployee, uploadPortrait } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { endRollCall, markEntry, startRollCall } from "../support/fixtures/rollCalls.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor, createVendorAdmin } from "../support/fixtures/vendors.js";
import { createGrantedVisit, createVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { database, fileGateway, runPendingJobs } from "../support/testServer.js";

async function listTablesContaining(text) {
  const client = database.$client;
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const matches = await client.query(
      `select from ${tablename} as record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (matches.rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

it("revokes the user's token", async () => {
  const { employee } = await createTenant();

  await employee.api.delete("/me");

  expect((await employee.api.get("/me")).status).toBe(401);
});

it("disconnects the user's sockets", async () => {
  const { security } = await createFacility();
  const socket = await connectSocket(security);

  await security.api.delete("/me");

  expect(await socket.disconnection).toBe("io server disconnect");
});

it("deletes the stored portrait and personal document", async () => {
  const { employee, photoId } = await createTenant();
  const [portrait] = await listRows(portraits);

  await employee.api.delete("/me");
  await runPendingJobs();

  await expect(fileGateway.readFile(portrait.filePath)).rejects.toThrow();
  await expect(fileGateway.readFile(photoId.filePath)).rejects.toThrow();
});

it.each([
  ["portrait", uploadPortrait],
  ["document", uploadPhotoId],
])("refuses a %s upload that was in progress during the deletion", async (_kind, uploadFile) => {
  const { employee } = await createTenant();
  vi.spyOn(fileGateway, "writeFile").mockImplementationOnce(async () => {
    await employee.api.delete("/me").expect(204);
  });

  const response = await uploadFile(employee);

  expect(response.status).toBe(404);
});

it("keeps the company's documents", async () => {
  const { employee, insurance } = await createTenant();

  await employee.api.delete("/me");

  expect(await listRows(documents)).toEqual([insurance]);
});

it("keeps the name and times in the facility's visit log", async () => {
  const { admin, employee, location } = await createTenant();
  const checkOutAt = new Date("2027-01-11T17:00:00Z");
  const visit = await createGrantedVisit(employee, location, { state: "checked_out", checkOutAt });

  await employee.api.delete("/me").expect(204);

  expect(await fetchVisit(admin, visit)).toMatchObject({
    employeeName: "Marisol Vega",
    decidedAt: visit.decidedAt.toISOString(),
    checkOutAt: checkOutAt.toISOString(),
  });
});

it("flags the visit of an employee who is on site", async () => {
  const { employee, location } = await createTenant();
  await createGrantedVisit(employee, location);

  await employee.api.delete("/me");

  expect(await listRows(visits)).toMatchObject([
    { state: "granted", flags: ["employee_disabled"] },
  ]);
});

it("lifts a lock that the employee's expired ID caused", async () => {
  const { employee } = await createTenantLockedByPhotoId();

  await employee.api.delete("/me");

  expect(await listRows(facilityVendors)).toMatchObject([{ status: "approved" }]);
});

it("leaves the address of a nameless user with every kind of record in no table", async () => {
  const { admin, employee, location, vendor, vendorAdmin } = await createTenant();
  const user = await createUser({ fullName: null });
  const { email } = user;
  const visit = await createVisit(employee, location);
  const invitation = await admin.api.post("/invitations").send({ email, role: "admin" });
  await user.api.post(`/invitations/${invitation.body.id}/accept`).expect(200);
  await user.api.post(`/visits/${visit.id}/decision`).send({ decision: "grant" }).expect(200);
  await user.api
    .post("/access-overrides")
    .send({ employeeId: employee.id, locationId: location.id, durationHours: 1, reason: "Leak" })
    .expect(201);
  const rollCall = await startRollCall(user);
  await markEntry(user, rollCall.entries[0]).expect(200);
  await endRollCall(user, rollCall).expect(200);
  await user.api.post("/vendors").send({ name: "Apex Elevator", contactEmail: email }).expect(201);
  await user.api.post("/auth/request-code").send({ email }).expect(204);
  await vendorAdmin.api.post("/invitations").send({ email, role: "vendor_admin" }).expect(201);
  await createEmployee(vendor, { user });
  await runPendingJobs();

  await user.api.delete("/me");

  expect(await listTablesContaining(email)).toEqual([]);
});

it("makes a remaining admin the vendor's contact", async () => {
  const user = await createUser();
  const { vendor, vendorAdmin } = await createVendor({ contactEmail: user.email });
  await createVendorAdmin(vendor, { user });

  await user.api.delete("/me");

  expect(await listRows(vendors)).toMatchObject([{ contactEmail: vendorAdmin.email }]);
});

it("audits the removal of the address from an employee record without an account", async () => {
  const user = await createUser();
  const { employee } = await createTenant({ employee: { userId: null, email: user.email } });

  await user.api.delete("/me");

  expect(await listAuditEvents()).toMatchObject([
    { action: "employee.update", subjectId: employee.id, details: { changedFields: ["email"] } },
    { action: "account.delete" },
  ]);
});
