import { expect, it } from "vitest";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLocation, createStaffMember } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { pushGateway, runPendingJobs } from "../support/testServer.js";

function updateStaffMember(admin, member, changes) {
  return admin.api.patch(`/staff/${member.membershipId}`).send(changes).expect(200);
}

it("keeps only the alerts within an officer's new location limit", async () => {
  const { admin, security, facility, location, vendor, employee } = await createTenant();
  const lobby = await createLocation(facility, { name: "Lobby" });
  await scanLocation(employee, location);
  const { body: lobbyVisit } = await scanLocation(await createEmployee(vendor), lobby);

  await updateStaffMember(admin, security, { locationIds: [lobby.id] });

  expect(await fetchNotifications(security)).toMatchObject([{ visitId: lobbyVisit.id }]);
});

it("keeps the alerts of an officer who is promoted", async () => {
  const { admin, security, employee, location } = await createTenant();
  await scanLocation(employee, location);

  await updateStaffMember(admin, security, { role: "admin" });

  expect(await fetchNotifications(security)).toMatchObject([{ kind: "entry_request" }]);
});

it("deletes the document alerts of an admin who is demoted", async () => {
  const tenant = await createTenant();
  const member = await createStaffMember(tenant.facility, { role: "admin" });
  await uploadCertificate(tenant).expect(201);

  await updateStaffMember(tenant.admin, member, { role: "security" });

  expect(await fetchNotifications(member)).toEqual([]);
});

it("keeps the document alerts of an admin who is given a location limit", async () => {
  const tenant = await createTenant();
  const member = await createStaffMember(tenant.facility, { role: "admin" });
  await uploadCertificate(tenant);

  await updateStaffMember(tenant.admin, member, { locationIds: [tenant.location.id] });

  expect(await fetchNotifications(member)).toMatchObject([{ kind: "document_submitted" }]);
});

it("sends no pending push to a removed officer", async () => {
  const { admin, security, employee, location } = await createTenant();
  await scanLocation(employee, location).expect(200);

  await admin.api.delete(`/staff/${security.membershipId}`);
  await runPendingJobs();

  expect(pushGateway.messages).toEqual([]);
});
