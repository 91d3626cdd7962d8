import { describe, expect, it } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { visits } from "../../src/db/schema/visits.js";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { createLocation } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import {
  createAlarm,
  createGrantedVisit,
  fetchVisit,
  scanLocation,
} from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";
import { clock } from "../support/testServer.js";

const NIGHT_WINDOW = { startTime: "22:00", endTime: "06:00" };

it.each([
  ["requested", {}],
  ["alarm", NIGHT_WINDOW],
])("creates one %s visit and one alert from ten concurrent scans", async (state, accessWindow) => {
  const { employee, location } = await createTenant({ accessWindow });

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => scanLocation(employee, location)),
  );

  const rows = await listRows(visits);
  expect(rows).toMatchObject([{ state }]);
  expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(rows[0].id));
  expect(await listRows(notifications)).toHaveLength(1);
});

describe("with an open visit", () => {
  it("returns that visit with its pass", async () => {
    const { employee, location } = await createTenant();
    const { id } = await createGrantedVisit(employee, location);

    const response = await scanLocation(employee, location);

    expect(response.body).toMatchObject({ id, state: "granted", noPassReason: null });
  });

  it("names the visit's location and gives no pass at another", async () => {
    const { employee, facility, location } = await createTenant();
    const { id } = await createGrantedVisit(employee, location);

    const response = await scanLocation(
      employee,
      await createLocation(facility, { name: "Lobby" }),
    );

    expect(response.body).toMatchObject({
      id,
      locationName: "Loading dock",
      noPassReason: "other_location",
    });
  });

  it("gives no pass once the check fails", async () => {
    const { employee, location } = await createTenant({ accessWindow: NIGHT_WINDOW });
    const { id } = await createGrantedVisit(employee, location);

    const response = await scanLocation(employee, location);

    expect(response.body).toMatchObject({ id, noPassReason: "check_failed" });
  });
});

describe("a day after a grant, with insurance that has since ended", () => {
  async function createOverdueVisit() {
    const tenant = await createTenant({ insurance: { expiresOn: "2027-01-11" } });
    const visit = await createGrantedVisit(tenant.employee, tenant.location, {
      decidedAt: new Date("2027-01-11T13:00:00Z"),
    });
    clock.setTime("2027-01-12T13:00:00Z");
    return { ...tenant, visit };
  }

  it("returns the open visit without a pass", async () => {
    const { employee, location, visit } = await createOverdueVisit();

    const response = await scanLocation(employee, location);

    expect(response.body).toMatchObject({ id: visit.id, noPassReason: "overdue" });
  });

  it("raises an alarm on checking in again", async () => {
    const { employee, location, visit } = await createOverdueVisit();
    await employee.api.post(`/visits/${visit.id}/check-out`);

    const response = await scanLocation(employee, location);

    expect(response.body).toMatchObject({
      state: "alarm",
      failures: [{ code: "document_expired" }],
    });
  });
});

describe("with an undecided alarm", () => {
  it("returns that alarm to a failing scan within 15 minutes", async () => {
    const { employee, location } = await createTenant({ accessWindow: NIGHT_WINDOW });
    const alarm = await createAlarm(employee, location);
    clock.advanceTime(14 * MINUTE_MS);

    expect((await scanLocation(employee, location)).body.id).toBe(alarm.id);
  });

  it.each([
    ["a failing scan after 16 minutes", NIGHT_WINDOW, 16],
    ["a passing scan after 1 minute", {}, 1],
  ])("supersedes it on %s", async (_title, accessWindow, elapsedMinutes) => {
    const { employee, location } = await createTenant({ accessWindow });
    const alarm = await createAlarm(employee, location);
    clock.advanceTime(elapsedMinutes * MINUTE_MS);

    const { body: successor } = await scanLocation(employee, location);

    expect(await fetchVisit(employee, alarm)).toMatchObject({
      state: "cancelled",
      cancelReason: "superseded",
      successorId: successor.id,
    });
  });

  it("keeps it when the employee scans another location", async () => {
    const { employee, facility, location } = await createTenant();
    const alarm = await createAlarm(employee, await createLocation(facility));

    await scanLocation(employee, location);

    expect((await fetchVisit(employee, alarm)).state).toBe("alarm");
  });
});
