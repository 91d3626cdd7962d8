import { expect, it } from "vitest";
import { locations } from "../../src/db/schema/locations.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import {
  createFacility,
  createLocation,
  createStaffMember,
} from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

const LOBBY = { name: "Lobby", lat: 40.7, lng: -74, radiusM: 200 };

it("creates a location with a QR token", async () => {
  const { admin } = await createFacility();

  const response = await admin.api.post("/locations").send(LOBBY);

  expect(response).toMatchObject({
    status: 201,
    body: { ...LOBBY, active: true, qrToken: expect.stringMatching(/^[\w-]{22}$/) },
  });
});

it("defaults the radius to 150 m", async () => {
  const { admin } = await createFacility();

  const response = await admin.api.post("/locations").send({ ...LOBBY, radiusM: undefined });

  expect(response.body.radiusM).toBe(150);
});

it.each([
  ["radiusM", 49],
  ["radiusM", 2001],
  ["lat", 91],
  ["lng", "west"],
  ["name", "   "],
  ["name", "x".repeat(201)],
  ["name", "Lobby\0"],
])("names %s and stores nothing when its value is invalid (case %#)", async (field, value) => {
  const { admin, location } = await createFacility();

  const response = await admin.api.post("/locations").send({ ...LOBBY, [field]: value });

  expectInvalidField(response, field);
  expect(await listRows(locations)).toEqual([location]);
});

it("keeps the other fields when one is changed", async () => {
  const { admin, location } = await createFacility();

  const response = await admin.api.patch(`/locations/${location.id}`).send({ active: false });

  expect(response.body).toMatchObject({ ...location, active: false });
});

it("audits who changed which fields", async () => {
  const { admin, location } = await createFacility();

  await admin.api.patch(`/locations/${location.id}`).send({ name: location.name, radiusM: 300 });

  expect(await listAuditEvents()).toMatchObject([
    {
      action: "location.update",
      actorUserId: admin.userId,
      details: { changedFields: ["radiusM"] },
    },
  ]);
});

it("replaces the QR token when it is regenerated", async () => {
  const { admin, location } = await createFacility();

  const response = await admin.api.post(`/locations/${location.id}/regenerate-qr-token`);

  expect(response.status).toBe(200);
  expect(response.body.qrToken).not.toBe(location.qrToken);
});

it("withholds the QR token from security", async () => {
  const { security, location } = await createFacility();

  const response = await security.api.get("/locations");

  expect(response.body.items).toHaveLength(1);
  expect(response.text).not.toContain(location.qrToken);
});

it("lists only the locations of a limited admin", async () => {
  const { facility } = await createFacility();
  const lobby = await createLocation(facility, { name: "Lobby" });
  const lobbyAdmin = await createStaffMember(facility, { role: "admin", locationIds: [lobby.id] });

  const response = await lobbyAdmin.api.get("/locations");

  expect(response.body.items).toMatchObject([{ id: lobby.id }]);
});

it("returns 403 when a limited admin creates a location", async () => {
  const { facility, location } = await createFacility();
  const limitedAdmin = await createStaffMember(facility, {
    role: "admin",
    locationIds: [location.id],
  });

  const response = await limitedAdmin.api.post("/locations").send(LOBBY);

  expect(response).toMatchObject({ status: 403, body: { code: "location_limited" } });
});

it("stops recognizing a QR token once it is regenerated", async () => {
  const { admin, employee, location } = await createTenant();

  await admin.api.post(`/locations/${location.id}/regenerate-qr-token`);

  expect((await scanLocation(employee, location)).body.code).toBe("code_not_recognized");
});

it.each(["vendorAdmin", "employee"])("emits a disabled location to the %s", async (memberName) => {
  const tenant = await createTenant();
  const socket = await connectSocket(tenant[memberName]);

  await tenant.admin.api.patch(`/locations/${tenant.location.id}`).send({ active: false });

  await expect
    .poll(socket.listChanges)
    .toEqual([{ entityType: "location", entityId: tenant.location.id }]);
});
