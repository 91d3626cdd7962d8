import { expect, it } from "vitest";
import { accessOverrides } from "../../src/db/schema/accessOverrides.js";
import { HOUR_MS, MINUTE_MS } from "../../src/utils/durations.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import {
  createLobbyStaffMember,
  createLocation,
  createStaffMember,
} from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { buildOverrideInput, grantVisit, scanLocation } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { clock } from "../support/testServer.js";

/** The vendor's only access window ended last year. */
function createTenantWithoutHours(values = {}) {
  return createTenant({ accessWindow: { toDate: "2026-12-31" }, ...values });
}

function createOverride({ admin, employee, location }, values?) {
  return admin.api.post("/access-overrides").send(buildOverrideInput(employee, location, values));
}

it("supersedes the alarm with a request, without another scan", async () => {
  const tenant = await createTenantWithoutHours();
  await scanLocation(tenant.employee, tenant.location, { lat: 40, lng: -74 });
  clock.advanceTime(MINUTE_MS);

  await createOverride(tenant).expect(201);

  const [request, alarm] = (await tenant.security.api.get("/visits")).body.items;
  expect(request).toMatchObject({
    state: "requested",
    proximity: "inside",
    matchedHours: { startTime: "10:01", endTime: "12:01", isOverride: true },
  });
  expect(alarm).toMatchObject({ cancelReason: "superseded", successorId: request.id });
});

it("keeps the alarm when a credential fails too", async () => {
  const tenant = await createTenantWithoutHours({ insurance: { expiresOn: "2027-01-10" } });
  const { body: alarm } = await scanLocation(tenant.employee, tenant.location);

  await createOverride(tenant).expect(201);

  const response = await tenant.security.api.get("/visits");
  expect(response.body.items).toMatchObject([{ id: alarm.id, state: "alarm" }]);
});

it("creates no visit for an employee who has not arrived", async () => {
  const tenant = await createTenantWithoutHours();

  await createOverride(tenant).expect(201);

  expect((await tenant.security.api.get("/visits")).body.items).toEqual([]);
});

it.each([
  ["2027-01-12T22:59:00-05:00", "alarm"],
  ["2027-01-12T23:00:00-05:00", "requested"],
  ["2027-01-13T00:59:00-05:00", "requested"],
  ["2027-01-13T01:00:00-05:00", "alarm"],
])("allows 2 hours from 23:00 facility time: a scan at %s is %s", async (instant, state) => {
  const tenant = await createTenantWithoutHours();
  await createOverride(tenant, { startLocal: "2027-01-12T23:00", durationHours: 2 });
  clock.setTime(instant);

  expect((await scanLocation(tenant.employee, tenant.location)).body.state).toBe(state);
});

it("allows no other location", async () => {
  const tenant = await createTenantWithoutHours();
  await createOverride(tenant);

  const response = await scanLocation(tenant.employee, await createLocation(tenant.facility));

  expect(response.body.state).toBe("alarm");
});

it("grants a request that was made just before the override ended", async () => {
  const tenant = await createTenantWithoutHours();
  await createOverride(tenant, { durationHours: 1 });
  clock.advanceTime(59 * MINUTE_MS);
  const { body: visit } = await scanLocation(tenant.employee, tenant.location);
  clock.advanceTime(2 * MINUTE_MS);

  expect((await grantVisit(tenant.security, visit)).body.state).toBe("granted");
});

it("raises an alarm again after the override is revoked", async () => {
  const tenant = await createTenantWithoutHours();
  const { body: override } = await createOverride(tenant);

  await tenant.admin.api.post(`/access-overrides/${override.id}/revoke`).expect(200);

  expect((await scanLocation(tenant.employee, tenant.location)).body.state).toBe("alarm");
});

it("lists running and upcoming overrides, but not ended or revoked ones", async () => {
  const tenant = await createTenantWithoutHours();
  await createOverride(tenant, { reason: "Ended", durationHours: 1 });
  await createOverride(tenant, { reason: "Running", durationHours: 4 });
  await createOverride(tenant, { reason: "Upcoming", startLocal: "2027-01-12T08:00" });
  const { body: revokedOverride } = await createOverride(tenant, { durationHours: 4 });
  await tenant.admin.api.post(`/access-overrides/${revokedOverride.id}/revoke`);
  clock.advanceTime(HOUR_MS);

  const response = await tenant.admin.api.get("/access-overrides");

  expect(response.body.items.map(({ reason }) => reason)).toEqual(["Running", "Upcoming"]);
});

it("hides other locations' overrides from a limited admin", async () => {
  const tenant = await createTenantWithoutHours();
  const limitedAdmin = await createLobbyStaffMember(tenant.facility, "admin");
  await createOverride(tenant);

  expect((await limitedAdmin.api.get("/access-overrides")).body.items).toEqual([]);
});

it("audits the reason and the duration", async () => {
  await createOverride(await createTenantWithoutHours(), {
    reason: "Burst pipe",
    durationHours: 3,
  });

  expect(await listAuditEvents()).toMatchObject([
    { action: "access_override.create", details: { reason: "Burst pipe", durationHours: 3 } },
  ]);
});

it("returns 403 to an admin who allows their own entry", async () => {
  const tenant = await createTenantWithoutHours();
  const admin = await createStaffMember(tenant.facility, { role: "admin", user: tenant.employee });

  const response = await createOverride({ ...tenant, admin });

  expect(response).toMatchObject({ status: 403, body: { code: "own_visit" } });
});

it.each([
  ["durationHours", 0],
  ["durationHours", 25],
  ["reason", " "],
  ["startLocal", "2027-02-30T10:00"],
  ["startLocal", "2027-03-14T02:30"],
  ["startLocal", "2027-01-10T10:00"],
])("names %s and stores nothing when it is %j", async (field, value) => {
  const response = await createOverride(await createTenantWithoutHours(), { [field]: value });

  expectInvalidField(response, field);
  expect(await listRows(accessOverrides)).toEqual([]);
});
