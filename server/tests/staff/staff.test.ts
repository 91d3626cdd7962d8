import { expect, it } from "vitest";
import { createFacility, createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { listAuditEvents } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

it("lists the facility's admins and security officers only", async () => {
  const [{ admin }] = await Promise.all([createTenant(), createTenant()]);

  const response = await admin.api.get("/staff");

  expect(response.body.items.map(({ role }) => role).sort()).toEqual(["admin", "security"]);
});

it("lists a vendor's admins without its employees", async () => {
  const { vendorAdmin } = await createTenant();

  const response = await vendorAdmin.api.get("/staff");

  expect(response.body.items).toMatchObject([{ id: vendorAdmin.membershipId }]);
});

it("continues the list at the cursor", async () => {
  const { admin, security } = await createFacility();
  const { body: firstPage } = await admin.api.get("/staff").query({ limit: 1 });

  const response = await admin.api.get("/staff").query({ cursor: firstPage.nextCursor });

  const lastEmail = [admin.email, security.email].find(
    (email) => email !== firstPage.items[0].email,
  );
  expect(response.body).toMatchObject({ items: [{ email: lastEmail }], nextCursor: null });
});

it("applies a new role to the member's next request", async () => {
  const { admin, security } = await createFacility();

  await admin.api.patch(`/staff/${security.membershipId}`).send({ role: "admin" });

  expect((await security.api.get("/staff")).status).toBe(200);
});

it("keeps the location limit when only the role changes", async () => {
  const { admin, facility, location } = await createFacility();
  const officer = await createStaffMember(facility, {
    role: "security",
    locationIds: [location.id],
  });

  await admin.api.patch(`/staff/${officer.membershipId}`).send({ role: "admin" });

  expect((await officer.api.get("/me")).body.memberships).toMatchObject([
    { role: "admin", locationIds: [location.id] },
  ]);
});

it("keeps the location limit when its only location is disabled", async () => {
  const { admin, facility, location } = await createFacility();
  const officer = await createStaffMember(facility, {
    role: "security",
    locationIds: [location.id],
  });

  await admin.api.patch(`/locations/${location.id}`).send({ active: false });

  const response = await admin.api.get(`/staff/${officer.membershipId}`);
  expect(response.body.locationIds).toEqual([location.id]);
});

it("refuses the next request of a removed member", async () => {
  const { admin, security } = await createFacility();

  await admin.api.delete(`/staff/${security.membershipId}`);

  expect((await security.api.get("/locations")).body.code).toBe("membership_not_found");
});

it.each(["patch", "delete"])("disconnects the member's socket on %s", async (method) => {
  const { admin, security } = await createFacility();
  const socket = await connectSocket(security);

  await admin.api[method](`/staff/${security.membershipId}`).send({ role: "admin" });

  expect(await socket.disconnection).toBe("io server disconnect");
});

it("audits a removal with the member's name and role", async () => {
  const { admin, security } = await createFacility();

  await admin.api.delete(`/staff/${security.membershipId}`);

  expect(await listAuditEvents()).toMatchObject([
    { action: "staff.remove", subjectName: "Omar Haddad", details: { role: "security" } },
  ]);
});

it.each([
  ["get", "/staff"],
  ["patch", "/staff/:id"],
  ["delete", "/staff/:id"],
  ["get", "/invitations"],
  ["post", "/invitations"],
])("refuses %s %s to an admin with a location limit", async (method, path) => {
  const { facility, location } = await createFacility();
  const admin = await createStaffMember(facility, { role: "admin", locationIds: [location.id] });

  const response = await admin.api[method](path.replace(":id", admin.membershipId)).send({
    email: "omar@example.com",
    role: "admin",
  });

  expect(response).toMatchObject({ status: 403, body: { code: "location_limited" } });
});
