import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLobbyStaffMember, createLocation } from "../support/fixtures/facilities.js";
import { fetchOverview } from "../support/fixtures/overview.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, createVisit } from "../support/fixtures/visits.js";
import { clock } from "../support/testServer.js";

const ALARM = { state: "alarm", failures: [{ code: "outside_access_window" }] };

it("counts the people on site and their vendors", async () => {
  const { admin, location, vendor, employee } = await createTenant();
  await createGrantedVisit(employee, location);
  await createGrantedVisit(await createEmployee(vendor), location);
  await createVisit(await createEmployee(vendor), location, { state: "requested" });

  expect(await fetchOverview(admin)).toMatchObject({ onSiteCount: 2, vendorCount: 1 });
});

it("counts requests and undecided alarms as waiting", async () => {
  const { admin, location, employee } = await createTenant();
  await createVisit(employee, location, { state: "requested" });
  await createVisit(employee, location, ALARM);
  await createVisit(employee, location, { state: "denied" });

  expect(await fetchOverview(admin)).toMatchObject({ waitingCount: 2 });
});

it("counts an alarm that was later denied", async () => {
  const { admin, location, employee } = await createTenant();
  await createVisit(employee, location, { ...ALARM, state: "denied" });
  await createVisit(employee, location, { state: "denied" });

  expect(await fetchOverview(admin)).toMatchObject({ alarmCount: 1 });
});

it("counts alarms from the facility's midnight", async () => {
  const { admin, location, employee } = await createTenant();
  await createVisit(employee, location, {
    ...ALARM,
    requestedAt: new Date("2027-01-10T23:59-05:00"),
  });
  await createVisit(employee, location, {
    ...ALARM,
    requestedAt: new Date("2027-01-11T00:00-05:00"),
  });

  expect(await fetchOverview(admin)).toMatchObject({ alarmCount: 1 });
});

it("counts who was on site at each of the last eight full hours", async () => {
  const { admin, location, vendor, employee } = await createTenant();
  await createGrantedVisit(employee, location, { decidedAt: new Date("2027-01-11T06:30-05:00") });
  await createGrantedVisit(await createEmployee(vendor), location, {
    state: "checked_out",
    decidedAt: new Date("2027-01-10T22:00-05:00"),
    checkOutAt: new Date("2027-01-11T08:30-05:00"),
  });
  clock.setTime("2027-01-11T10:20-05:00");

  const { onSiteByHour } = await fetchOverview(admin);

  expect(onSiteByHour.map(({ count }) => count)).toEqual([1, 1, 1, 1, 2, 2, 1, 1]);
});

it("samples at the full hours of the facility's time zone", async () => {
  const { admin } = await createTenant({ facility: { timezone: "Asia/Kolkata" } });
  clock.setTime("2027-01-11T15:00Z");

  const { onSiteByHour } = await fetchOverview(admin);

  expect(onSiteByHour.at(-1).time).toBe("2027-01-11T14:30:00.000Z");
});

it("omits the visits outside a location limit", async () => {
  const { facility, location, employee } = await createTenant();
  const officer = await createLobbyStaffMember(facility, "security");
  await createGrantedVisit(employee, location);
  await createVisit(employee, location, ALARM);

  expect(await fetchOverview(officer)).toMatchObject({
    onSiteCount: 0,
    waitingCount: 0,
    alarmCount: 0,
    onSiteByHour: Array(8).fill({ count: 0 }),
  });
});

it("omits another facility's visits", async () => {
  const [own, foreign] = await Promise.all([createTenant(), createTenant()]);
  await createGrantedVisit(own.employee, foreign.location);

  expect(await fetchOverview(own.admin)).toMatchObject({ onSiteCount: 0 });
});

it("sends security only the visit figures", async () => {
  const { security } = await createTenant();

  expect(await fetchOverview(security)).not.toHaveProperty("admin");
});

it("narrows the on-site figures and the alarm count to locationId", async () => {
  const { admin, facility, location, vendor, employee } = await createTenant();
  const lobby = await createLocation(facility, { name: "Lobby" });
  await createGrantedVisit(await createEmployee(vendor), lobby);
  await createGrantedVisit(await createEmployee(vendor), location);
  await createVisit(employee, location, ALARM);

  const overview = await fetchOverview(admin, { locationId: lobby.id });

  expect(overview).toMatchObject({ onSiteCount: 1, alarmCount: 0, waitingCount: 1 });
  expect(overview.onSiteByHour.at(-1).count).toBe(1);
});

it("returns 404 for a locationId outside the reader's location limit", async () => {
  const { facility, location } = await createTenant();
  const officer = await createLobbyStaffMember(facility, "security");

  const response = await officer.api.get("/overview").query({ locationId: location.id });

  expect(response.status).toBe(404);
});
