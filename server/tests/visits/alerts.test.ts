import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { facilityUsers } from "../../src/db/schema/facilities.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createAlarm, createVisit, grantVisit, scanLocation } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { database } from "../support/testServer.js";

it.each([
  ["entry_request", "approved"],
  ["alarm", "suspended"],
])("sends %s to the location's security officers only", async (kind, status) => {
  const { employee, facility, location, security } = await createTenant({
    facilityVendor: { status },
  });
  await createLobbyStaffMember(facility, "security");

  const { body: visit } = await scanLocation(employee, location);

  expect(await listRows(notifications)).toMatchObject([
    { kind, userId: security.userId, subjectId: visit.id },
  ]);
});

it("alerts the admins of a location that has no security officer", async () => {
  const { admin, employee, facility, location, security } = await createTenant();
  await createLobbyStaffMember(facility, "security");
  await database.delete(facilityUsers).where(eq(facilityUsers.id, security.membershipId));

  await scanLocation(employee, location);

  expect(await listRows(notifications)).toMatchObject([
    { kind: "entry_request", userId: admin.userId },
  ]);
});

it("marks a request's notification as read for the officer who decides it", async () => {
  const { employee, location, security } = await createTenant();
  const { body: visit } = await scanLocation(employee, location);

  await grantVisit(security, visit);

  expect(await listRows(notifications)).toMatchObject([{ readAt: expect.any(Date) }]);
});

it.each(["admin", "security", "vendorAdmin", "employee"])("emits a scan to %s", async (role) => {
  const tenant = await createTenant();
  const socket = await connectSocket(tenant[role]);

  const { body: visit } = await scanLocation(tenant.employee, tenant.location);

  expect(await socket.listChanges()).toContainEqual({ entityType: "visit", entityId: visit.id });
});

it.each([
  ["another location's officer", ({ facility }) => createLobbyStaffMember(facility, "security")],
  ["another facility's admin", async () => (await createFacility()).admin],
  ["a coworker", ({ vendor }) => createEmployee(vendor)],
])("does not emit a scan to %s", async (_title, createListener) => {
  const tenant = await createTenant();
  const socket = await connectSocket(await createListener(tenant));

  await scanLocation(tenant.employee, tenant.location);

  expect(await socket.listChanges()).toEqual([]);
});

it("notifies the admins once when security asks about an alarm twice", async () => {
  const { admin, employee, location, security } = await createTenant();
  const alarm = await createAlarm(employee, location);

  await security.api.post(`/visits/${alarm.id}/ask-admin`).expect(200);
  await security.api.post(`/visits/${alarm.id}/ask-admin`).expect(200);

  expect(await fetchNotifications(admin)).toMatchObject([
    { kind: "admin_asked", visitId: alarm.id },
  ]);
});

it("returns 409 when security asks the admins about a request", async () => {
  const { employee, location, security } = await createTenant();
  const visit = await createVisit(employee, location);

  const response = await security.api.post(`/visits/${visit.id}/ask-admin`);

  expect(response).toMatchObject({ status: 409, body: { code: "visit_not_alarm" } });
});
