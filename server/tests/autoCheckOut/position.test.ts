import { describe, expect, it } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { visits } from "../../src/db/schema/visits.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { fetchNotifications } from "../support/fixtures/notifications.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";
import { clock } from "../support/testServer.js";

// The geofence is centered on (40, -74) with radiusM 100. The clock reads 15:00Z.
const INSIDE = { lat: 40, lng: -74, accuracyM: 10 };
const OUTSIDE = { lat: 40.0045, lng: -74, accuracyM: 10 };

function buildFix(position, utcTime) {
  return { ...position, recordedAt: `2027-01-11T${utcTime}:00.000Z` };
}

/** A visit granted at 13:00Z. `sendFixes` posts in order and resolves with the last response body. */
async function createOnSiteEmployee(visitValues = {}) {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location, {
    decidedAt: new Date("2027-01-11T13:00:00Z"),
    ...visitValues,
  });

  async function sendFixes(...fixes) {
    let response;
    for (const fix of fixes) {
      response = await tenant.employee.api.post(`/visits/${visit.id}/position`).send(fix);
    }
    return response.body;
  }
  return { ...tenant, visit, sendFixes };
}

it("acceptance check 7: two fixes 500 m away check the employee out and notify the admin", async () => {
  const { admin, visit, sendFixes } = await createOnSiteEmployee();

  const { state } = await sendFixes({ lat: 40.0045, lng: -74 }, { lat: 40.0045, lng: -74 });

  expect(state).toBe("auto_checked_out");
  expect(await fetchNotifications(admin)).toMatchObject([
    { kind: "auto_check_out", visitId: visit.id },
  ]);
});

describe("the visit stays granted after", () => {
  it.each([
    ["one outside fix", [OUTSIDE]],
    ["two fixes 111 m away", Array(2).fill({ ...INSIDE, lat: 40.001 })],
    ["two outside fixes with an inside fix between them", [OUTSIDE, INSIDE, OUTSIDE]],
    ["two outside fixes with accuracyM 17000", Array(2).fill({ ...OUTSIDE, accuracyM: 17000 })],
    ["one outside fix sent twice", Array(2).fill(buildFix(OUTSIDE, "14:00"))],
    [
      "two outside fixes, of which one precedes the grant",
      [buildFix(OUTSIDE, "12:59"), buildFix(OUTSIDE, "13:04")],
    ],
    [
      "two outside fixes, of which one is older than the last inside fix",
      [buildFix(INSIDE, "14:10"), buildFix(OUTSIDE, "13:50"), buildFix(OUTSIDE, "14:15")],
    ],
  ])("%s", async (_description, fixes) => {
    const { sendFixes } = await createOnSiteEmployee();

    expect(await sendFixes(...fixes)).toMatchObject({ state: "granted" });
  });
});

describe("the visit is checked out after", () => {
  it.each([
    ["two fixes 133 m away", Array(2).fill({ ...INSIDE, lat: 40.0012 })],
    [
      "two outside fixes with an inaccurate fix between them",
      [OUTSIDE, { ...OUTSIDE, accuracyM: 17000 }, OUTSIDE],
    ],
  ])("%s", async (_description, fixes) => {
    const { sendFixes } = await createOnSiteEmployee();

    expect(await sendFixes(...fixes)).toMatchObject({ state: "auto_checked_out" });
  });
});

describe("checkOutAt", () => {
  it("is the time of the second outside fix", async () => {
    const { sendFixes } = await createOnSiteEmployee();

    const visit = await sendFixes(buildFix(OUTSIDE, "14:00"), buildFix(OUTSIDE, "14:05"));

    expect(visit.checkOutAt).toBe("2027-01-11T14:05:00.000Z");
  });

  it("is never later than the current time", async () => {
    const { sendFixes } = await createOnSiteEmployee();

    const visit = await sendFixes(buildFix(OUTSIDE, "18:00"), buildFix(OUTSIDE, "18:05"));

    expect(visit.checkOutAt).toBe(clock.getCurrentTime().toISOString());
  });
});

describe("an automatic check-out", () => {
  it("notifies the employee in the second person", async () => {
    const { employee, sendFixes } = await createOnSiteEmployee();

    await sendFixes(OUTSIDE, OUTSIDE);

    expect(await fetchNotifications(employee)).toMatchObject([
      { kind: "auto_check_out", body: "You left Loading dock, so we checked you out." },
    ]);
  });

  it("does not notify an admin who is limited to another location", async () => {
    const { facility, sendFixes } = await createOnSiteEmployee();
    const admin = await createLobbyStaffMember(facility, "admin");

    await sendFixes(OUTSIDE, OUTSIDE);

    expect(await fetchNotifications(admin)).toEqual([]);
  });

  it("updates the Live board", async () => {
    const { security, visit, sendFixes } = await createOnSiteEmployee();
    const socket = await connectSocket(security);

    await sendFixes(OUTSIDE, OUTSIDE);

    expect(await socket.listChanges()).toEqual([{ entityType: "visit", entityId: visit.id }]);
  });

  it("happens once for ten concurrent fixes", async () => {
    const { sendFixes } = await createOnSiteEmployee();

    await Promise.all(Array.from({ length: 10 }, () => sendFixes(OUTSIDE)));

    expect(await listAuditEvents()).toMatchObject([{ action: "visit.auto_check_out" }]);
  });

  it("stores no coordinates", async () => {
    const { sendFixes } = await createOnSiteEmployee();

    await sendFixes(OUTSIDE, OUTSIDE);

    const rows = await Promise.all([listRows(visits), listRows(notifications), listAuditEvents()]);
    expect(JSON.stringify(rows)).not.toContain(String(OUTSIDE.lat));
  });
});

it.each(["requested", "denied", "checked_out"])("ignores fixes of a %s visit", async (state) => {
  const { sendFixes } = await createOnSiteEmployee({ state });

  expect(await sendFixes(OUTSIDE, OUTSIDE)).toMatchObject({ state });
});

it.each([
  ["lat", 91],
  ["accuracyM", -1],
  ["recordedAt", "yesterday"],
])("refuses %s %s and names the field", async (field, value) => {
  const { sendFixes } = await createOnSiteEmployee();

  const error = await sendFixes({ ...OUTSIDE, [field]: value });

  expect(error).toMatchObject({ code: "invalid_input", fields: { [field]: expect.any(String) } });
});

it("returns 404 for a colleague's visit", async () => {
  const { vendor, visit } = await createOnSiteEmployee();
  const colleague = await createEmployee(vendor);

  await colleague.api.post(`/visits/${visit.id}/position`).send(OUTSIDE).expect(404);
});
