import { expect, it } from "vitest";
import openApi from "../../openapi.json" with { type: "json" };
import { createAuditEvents, fetchAuditEvents } from "../support/fixtures/audit.js";
import {
  createFacility,
  createLobbyStaffMember,
  createLocation,
  createStaffMember,
} from "../support/fixtures/facilities.js";
import { createReport } from "../support/fixtures/reports.js";

async function listSubjectNames(admin, query?) {
  return (await fetchAuditEvents(admin, query)).map(({ subjectName }) => subjectName);
}

it("omits another facility's events", async () => {
  const { admin } = await createFacility();
  await createAuditEvents((await createFacility()).facility, [{}]);

  expect(await fetchAuditEvents(admin)).toEqual([]);
});

it("hides other locations and staff events from a limited admin", async () => {
  const { facility, location } = await createFacility();
  const lobby = await createLocation(facility, { name: "Lobby" });
  const admin = await createStaffMember(facility, { role: "admin", locationIds: [lobby.id] });
  await createAuditEvents(facility, [
    { subjectName: "At the lobby", locationId: lobby.id },
    { subjectName: "At the dock", locationId: location.id },
    { subjectName: "Staff member", action: "staff.remove" },
    { subjectName: "Vendor", action: "vendor.approve" },
  ]);

  expect(await listSubjectNames(admin)).toEqual(["Vendor", "At the lobby"]);
});

it("shows a limited admin only their own report events", async () => {
  const { admin, facility } = await createFacility();
  const lobbyAdmin = await createLobbyStaffMember(facility, "admin");
  await createReport(admin, { name: "Dock hours" });
  await createReport(lobbyAdmin, { name: "Lobby hours" });

  expect(await listSubjectNames(lobbyAdmin)).toEqual(["Lobby hours"]);
});

it("filters by category", async () => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [{ action: "document.open" }, { action: "document.approve" }]);

  expect(await fetchAuditEvents(admin, { category: "approvals" })).toMatchObject([
    { action: "document.approve" },
  ]);
});

it.each([
  ["mari veg", ["Marisol Vega"]],
  ["DANA", ["Sean O'Brien"]],
  ["O'Brien", ["Sean O'Brien"]],
  ["O’Brien", ["Sean O'Brien"]],
  ["maria alvarez", ["María Álvarez"]],
  ["nguyen", ["María Álvarez"]],
  ["Seán", ["Sean O'Brien"]],
  ["& | \\ (", []],
])("finds the names that match the search %s", async (search, expectedNames) => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [
    { actorName: "Omar Haddad", subjectName: "Marisol Vega" },
    { actorName: "Dana Reyes", subjectName: "Sean O'Brien" },
    { actorName: "Linh Nguyễn", subjectName: "María Álvarez" },
  ]);

  expect(await listSubjectNames(admin, { search })).toEqual(expectedNames);
});

it("filters by inclusive dates in facility time", async () => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [
    { subjectName: "Before", createdAt: new Date("2027-01-04T23:59-05:00") },
    { subjectName: "First", createdAt: new Date("2027-01-05T00:00-05:00") },
    { subjectName: "Last", createdAt: new Date("2027-01-06T23:59-05:00") },
    { subjectName: "After", createdAt: new Date("2027-01-07T00:00-05:00") },
  ]);

  const names = await listSubjectNames(admin, { fromDate: "2027-01-05", toDate: "2027-01-06" });

  expect(names).toEqual(["Last", "First"]);
});

it.each(["/audit-events", "/audit-events/csv"])(
  "%s refuses a toDate before fromDate",
  async (path) => {
    const { admin } = await createFacility();

    const response = await admin.api
      .get(path)
      .query({ fromDate: "2027-01-06", toDate: "2027-01-05" });

    expect(response.status).toBe(400);
  },
);

it("pages through events that share createdAt", async () => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [
    { subjectName: "A" },
    { subjectName: "B" },
    { subjectName: "C" },
  ]);
  const { body: firstPage } = await admin.api.get("/audit-events").query({ limit: 1 });

  expect(await listSubjectNames(admin, { cursor: firstPage.nextCursor })).toEqual(["B", "A"]);
});

it("has no route that edits or deletes an event", () => {
  const methods = Object.entries(openApi.paths)
    .filter(([path]) => path.includes("audit"))
    .flatMap(([, operations]) => Object.keys(operations));

  expect(new Set(methods)).toEqual(new Set(["get"]));
});

it.each(["put", "patch", "delete"])("leaves an event unchanged by a %s request", async (method) => {
  const { admin, facility } = await createFacility();
  await createAuditEvents(facility, [{}]);
  const [event] = await fetchAuditEvents(admin);

  await admin.api[method](`/audit-events/${event.id}`).send({ subjectName: "Tom" }).expect(404);

  expect(await fetchAuditEvents(admin)).toEqual([event]);
});
