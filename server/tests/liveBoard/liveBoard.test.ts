import { expect, it } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../../src/utils/durations.js";
import { createEmployee } from "../support/fixtures/employees.js";
import {
  createLobbyStaffMember,
  createLocation,
  createResource,
} from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup } from "../support/fixtures/vendors.js";
import { createGrantedVisit, createVisit } from "../support/fixtures/visits.js";
import { clock } from "../support/testServer.js";

async function fetchBoard(staffMember, query = {}) {
  return (await staffMember.api.get("/live-board").query(query).expect(200)).body;
}

async function listBoardIds(staffMember, query) {
  return (await fetchBoard(staffMember, query)).items.map(({ id }) => id);
}

it("lists a granted visit with what its row shows", async () => {
  const { employee, location, security, vendor } = await createTenant();
  const visit = await createGrantedVisit(employee, location);

  expect((await fetchBoard(security)).items).toEqual([
    {
      id: visit.id,
      locationId: location.id,
      locationName: location.name,
      vendorName: vendor.name,
      employeeName: employee.fullName,
      portraitId: visit.portraitId,
      assignments: [],
      flag: null,
      isOverdue: false,
      isAutoCheckOutEnabled: false,
      decidedAt: visit.decidedAt.toISOString(),
    },
  ]);
});

it.each(["requested", "alarm", "denied", "cancelled", "checked_out", "auto_checked_out"])(
  "omits a visit whose state is %s",
  async (state) => {
    const { admin, employee, location } = await createTenant();
    await createVisit(employee, location, { state });

    expect(await listBoardIds(admin)).toEqual([]);
  },
);

it("omits another facility's visit", async () => {
  const [tenant, otherTenant] = await Promise.all([createTenant(), createTenant()]);
  await createGrantedVisit(otherTenant.employee, otherTenant.location);

  expect(await listBoardIds(tenant.admin)).toEqual([]);
});

it.each([{}, { search: "vega" }])(
  "hides other locations from a limited officer with the query %j",
  async (query) => {
    const { facility, location, vendor } = await createTenant();
    const officer = await createLobbyStaffMember(facility, "security");
    await createGrantedVisit(await createEmployee(vendor, { fullName: "Marisol Vega" }), location);

    expect(await listBoardIds(officer, query)).toEqual([]);
  },
);

it("returns 404 when a limited officer filters by another location", async () => {
  const { facility, location } = await createTenant();
  const officer = await createLobbyStaffMember(facility, "security");

  const response = await officer.api.get(`/live-board?locationId=${location.id}`);

  expect(response.status).toBe(404);
});

it("filters by location", async () => {
  const { admin, employee, facility, location, vendor } = await createTenant();
  const visit = await createGrantedVisit(employee, location);
  await createGrantedVisit(await createEmployee(vendor), await createLocation(facility));

  expect(await listBoardIds(admin, { locationId: location.id })).toEqual([visit.id]);
});

it("searches by the employee's name, ignoring case and accents", async () => {
  const { employee, location, security, vendor } = await createTenant();
  const maria = await createEmployee(vendor, { fullName: "María Núñez" });
  const visit = await createGrantedVisit(maria, location);
  await createGrantedVisit(employee, location);

  expect(await listBoardIds(security, { search: "nunez mar" })).toEqual([visit.id]);
});

it("pages from the latest check-in to the earliest", async () => {
  const { admin, employee, location, vendor } = await createTenant();
  const earlierVisit = await createGrantedVisit(employee, location);
  clock.advanceTime(MINUTE_MS);
  const laterVisit = await createGrantedVisit(await createEmployee(vendor), location);

  const firstPage = await fetchBoard(admin, { limit: 1 });
  const secondPage = await fetchBoard(admin, { limit: 1, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ id: laterVisit.id }] },
    { items: [{ id: earlierVisit.id }], nextCursor: null },
  ]);
});

it("shows a group's booking on the visits of its members only", async () => {
  const { admin, employee, location, vendor } = await createTenant();
  const group = await createGroup(vendor, { name: "Night crew" });
  await createGrantedVisit(await createEmployee(vendor, { groupId: group.id }), location);
  clock.advanceTime(MINUTE_MS);
  await createGrantedVisit(employee, location);
  await createBooking(await createResource(location, { label: "Bay 2" }), { groupId: group.id });

  expect((await fetchBoard(admin)).items).toMatchObject([
    { assignments: [] },
    { assignments: [{ label: "Bay 2" }] },
  ]);
});

it("shows a visit's latest flag", async () => {
  const { admin, employee, location } = await createTenant();
  await createGrantedVisit(employee, location, { flags: ["vendor_locked", "employee_disabled"] });

  expect((await fetchBoard(admin)).items).toMatchObject([{ flag: "employee_disabled" }]);
});

it("marks a visit as overdue 15 hours after its grant", async () => {
  const { admin, employee, location } = await createTenant();
  await createGrantedVisit(employee, location);
  clock.advanceTime(15 * HOUR_MS);

  expect((await fetchBoard(admin)).items).toMatchObject([{ isOverdue: true }]);
});
