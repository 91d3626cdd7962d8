import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createStaffInvitation } from "../support/fixtures/invitations.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createUser } from "../support/fixtures/users.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { connectSocket } from "../support/socketClient.js";
import { clock, mailGateway, runPendingJobs } from "../support/testServer.js";

const OFFICER = { email: "omar@example.com", role: "security" };

it("emails the invited address in lower case", async () => {
  const { admin } = await createFacility({ name: "Harbor Tower" });

  await admin.api.post("/invitations").send({ ...OFFICER, email: " Omar@Example.com" });
  await runPendingJobs();

  expect(mailGateway.messages).toMatchObject([
    { to: "omar@example.com", subject: "Join Harbor Tower on Gatewell" },
  ]);
});

it("writes the email in the language of an existing account", async () => {
  const { admin } = await createFacility({ name: "Harbor Tower" });
  await createUser({ email: OFFICER.email, locale: "es" });

  await admin.api.post("/invitations").send(OFFICER);
  await runPendingJobs();

  expect(mailGateway.messages).toMatchObject([{ subject: "Únete a Harbor Tower en Gatewell" }]);
});

it("emits an account change to an invitee who is signed in", async () => {
  const { admin } = await createFacility();
  const user = await createUser({ email: OFFICER.email });
  const socket = await connectSocket(user);

  await admin.api.post("/invitations").send(OFFICER);

  await expect.poll(socket.listChanges).toEqual([{ entityType: "account", entityId: user.userId }]);
});

it("replaces the earlier invitation of the same address", async () => {
  const { admin } = await createFacility();
  await admin.api.post("/invitations").send(OFFICER);

  await admin.api.post("/invitations").send({ ...OFFICER, role: "admin" });

  expect((await admin.api.get("/invitations")).body.items).toMatchObject([{ role: "admin" }]);
});

it("lists no invitation of another facility", async () => {
  const [own, foreign] = await Promise.all([createFacility(), createFacility()]);
  await createStaffInvitation(foreign.facility);

  const response = await own.admin.api.get("/invitations");

  expect(response.body.items).toEqual([]);
});

it("returns 409 for an address that is already on the staff", async () => {
  const { admin, security } = await createFacility();

  const response = await admin.api.post("/invitations").send({ ...OFFICER, email: security.email });

  expect(response).toMatchObject({ status: 409, body: { code: "already_member" } });
});

it.each([
  ["admin", "vendor_admin"],
  ["admin", "employee"],
  ["vendorAdmin", "admin"],
  ["vendorAdmin", "security"],
])("returns 403 when %s invites the role %s", async (inviter, role) => {
  const tenant = await createTenant();

  const response = await tenant[inviter].api.post("/invitations").send({ ...OFFICER, role });

  expect(response.status).toBe(403);
});

it("renews the invitation of an enrolled employee for 14 days", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  const { id, email } = await createEmployee(vendor, { userId: null });
  clock.setTime("2027-03-01T12:00:00Z");

  const response = await vendorAdmin.api.post("/invitations").send({ email, role: "employee" });

  expect(response.body).toMatchObject({ employeeId: id, expiresAt: "2027-03-15T12:00:00.000Z" });
});

it("names email when no employee is enrolled with it", async () => {
  const { vendorAdmin } = await createVendor();

  const response = await vendorAdmin.api
    .post("/invitations")
    .send({ ...OFFICER, role: "employee" });

  expectInvalidField(response, "email");
});
