import { expect, it } from "vitest";
import { createLocation, createStaffMember } from "../support/fixtures/facilities.js";
import {
  createCompletedVisit,
  createReport,
  listCells,
  runPreview,
  runScheduler,
} from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { parseCsv } from "../support/parseCsv.js";
import { startSmtpServer } from "../support/smtpServer.js";

const recipients = ["billing@example.com"];

/** A tenant with one visit at the loading dock, one in the lobby, and an admin limited to the lobby. */
async function createTenantWithLobbyAdmin() {
  const tenant = await createTenant();
  const lobby = await createLocation(tenant.facility, { name: "Lobby" });
  const lobbyAdmin = await createStaffMember(tenant.facility, {
    role: "admin",
    locationIds: [lobby.id],
  });
  await createCompletedVisit(tenant, "2027-01-11T10:00Z");
  await createCompletedVisit({ ...tenant, location: lobby }, "2027-01-11T12:00Z");
  return { ...tenant, lobby, lobbyAdmin };
}

function setLocationLimit(admin, member, locationIds) {
  return admin.api.patch(`/staff/${member.membershipId}`).send({ locationIds }).expect(200);
}

async function listScheduledLocations() {
  const smtp = await startSmtpServer();
  await runScheduler("2027-01-18T11:00Z");
  return parseCsv(smtp.messages[0].attachments[0].content).map((record) => record.Location);
}

it("limits the rows and totals of an unsaved report", async () => {
  const { lobbyAdmin } = await createTenantWithLobbyAdmin();

  const result = await runPreview(lobbyAdmin, { columns: ["location"] });

  expect(listCells(result)).toEqual([["Lobby"]]);
  expect(result.totals.visitCount).toBe(1);
});

it("limits the CSV of a saved report", async () => {
  const { lobbyAdmin } = await createTenantWithLobbyAdmin();
  const report = await createReport(lobbyAdmin);

  const response = await lobbyAdmin.api.get(`/reports/${report.id}/csv`);

  expect(parseCsv(response.text)).toMatchObject([{ Location: "Lobby" }]);
});

it("limits a scheduled report", async () => {
  const { lobbyAdmin } = await createTenantWithLobbyAdmin();
  await createReport(lobbyAdmin, { recipients });

  expect(await listScheduledLocations()).toEqual(["Lobby"]);
});

it("applies a limit that was set after the report was saved", async () => {
  const { admin, facility, lobby } = await createTenantWithLobbyAdmin();
  const owner = await createStaffMember(facility, { role: "admin" });
  await createReport(owner, { recipients });

  await setLocationLimit(admin, owner, [lobby.id]);

  expect(await listScheduledLocations()).toEqual(["Lobby"]);
});

it("applies a recipient's new limit to another admin's scheduled report", async () => {
  const { admin, facility, lobby } = await createTenantWithLobbyAdmin();
  const recipient = await createStaffMember(facility, { role: "admin" });
  await createReport(admin, { recipients: [recipient.email] });

  await setLocationLimit(admin, recipient, [lobby.id]);

  expect(await listScheduledLocations()).toEqual(["Lobby"]);
});

it("keeps the owner's latest limit after the owner is removed", async () => {
  const { admin, facility, lobby } = await createTenantWithLobbyAdmin();
  const owner = await createStaffMember(facility, { role: "admin" });
  await createReport(owner, { recipients });
  await setLocationLimit(admin, owner, [lobby.id]);

  await admin.api.delete(`/staff/${owner.membershipId}`).expect(204);

  expect(await listScheduledLocations()).toEqual(["Lobby"]);
});

it("sends no rows when the limit excludes every location of the filter", async () => {
  const { admin, lobbyAdmin, lobby, location } = await createTenantWithLobbyAdmin();
  await createReport(lobbyAdmin, { recipients, filters: { locationIds: [lobby.id] } });

  await setLocationLimit(admin, lobbyAdmin, [location.id]);

  expect(await listScheduledLocations()).toEqual([]);
});

it("returns 404 when a limited admin adds another location to their report", async () => {
  const { lobbyAdmin, location } = await createTenantWithLobbyAdmin();
  const report = await createReport(lobbyAdmin);

  const response = await lobbyAdmin.api
    .patch(`/reports/${report.id}`)
    .send({ filters: { locationIds: [location.id] } });

  expect(response.status).toBe(404);
});

it("returns 404 when a limited admin adds themselves to another admin's report", async () => {
  const { admin, lobbyAdmin } = await createTenantWithLobbyAdmin();
  const report = await createReport(admin);

  const response = await lobbyAdmin.api
    .patch(`/reports/${report.id}`)
    .send({ recipients: [lobbyAdmin.email] });

  expect(response.status).toBe(404);
});

it("hides a report from its limited owner once another admin widens it", async () => {
  const { admin, lobbyAdmin, lobby, location } = await createTenantWithLobbyAdmin();
  const report = await createReport(lobbyAdmin);

  await admin.api
    .patch(`/reports/${report.id}`)
    .send({ filters: { locationIds: [lobby.id, location.id] } });

  expect((await lobbyAdmin.api.get("/reports")).body.items).toEqual([]);
});
