import { expect, it } from "vitest";
import { visits } from "../../src/db/schema/visits.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLocation, createResource } from "../support/fixtures/facilities.js";
import { createAccessWindow, createBooking } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit, scanLocation } from "../support/fixtures/visits.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { clock } from "../support/testServer.js";

it("creates a request when every check passes", async () => {
  const { employee, location } = await createTenant();

  const response = await scanLocation(employee, location);

  expect(response.body).toMatchObject({
    state: "requested",
    failures: [],
    employeeName: "Marisol Vega",
    vendorName: "Brightline Cleaning",
    locationName: "Loading dock",
    portraitId: employee.portraitId,
    credentials: [{ documentType: "general_liability" }, { documentType: "photo_id" }],
    noPassReason: null,
  });
});

it("audits the request", async () => {
  const { employee, location } = await createTenant();

  const { body: visit } = await scanLocation(employee, location);

  expect(await listAuditEvents()).toMatchObject([{ action: "visit.request", subjectId: visit.id }]);
});

it("returns the employee's assignments", async () => {
  const { employee, location } = await createTenant();
  await createBooking(await createResource(location, { label: "Bay 2" }), {
    employeeId: employee.id,
  });

  const response = await scanLocation(employee, location);

  expect(response.body.assignments).toMatchObject([{ kind: "dock", label: "Bay 2" }]);
});

it("names the last visit to this facility, not a later one to another", async () => {
  const { employee, location } = await createTenant();
  const otherFacility = await createFacility();
  const state = "checked_out";
  await createGrantedVisit(employee, location, { state, decidedAt: new Date("2027-01-07") });
  await createGrantedVisit(employee, otherFacility.location, {
    state,
    decidedAt: new Date("2027-01-09"),
  });

  const response = await scanLocation(employee, location);

  expect(response.body.lastVisitAt).toBe("2027-01-07T00:00:00.000Z");
});

it("does not recognize an unknown token, and stores nothing", async () => {
  const { employee } = await createTenant();

  const response = await scanLocation(employee, { qrToken: "https://example.com/menu" });

  expect(response).toMatchObject({ status: 404, body: { code: "code_not_recognized" } });
  expect(await listRows(visits)).toEqual([]);
});

it("does not recognize an inactive location's token", async () => {
  const { employee, facility } = await createTenant();

  const response = await scanLocation(employee, await createLocation(facility, { active: false }));

  expect(response.body.code).toBe("code_not_recognized");
});

it.each([
  [undefined, "unknown"],
  [{ lat: 40.001, lng: -74 }, "inside"],
  [{ lat: 40.0045, lng: -74, accuracyM: 10 }, "outside"],
  [{ lat: 40.0045, lng: -74, accuracyM: 17000 }, "unknown"],
])("records the position %j as %s without refusing it", async (position, proximity) => {
  const { employee, location } = await createTenant();

  const response = await scanLocation(employee, location, position);

  expect(response.body).toMatchObject({ state: "requested", proximity });
});

it.each([
  ["2027-01-16T06:30:00Z", "requested"],
  ["2027-01-15T06:30:00Z", "alarm"],
])("dates a Friday 22:00–06:00 window by its starting day: %s is %s", async (instant, state) => {
  const { employee, location } = await createTenant({
    accessWindow: { days: [5], startTime: "22:00", endTime: "06:00", toDate: "2027-01-15" },
  });
  clock.setTime(instant);

  expect((await scanLocation(employee, location)).body.state).toBe(state);
});

it.each([
  ["2027-03-15T12:30:00Z", "requested"],
  ["2027-03-16T00:30:00Z", "requested"],
  ["2027-03-12T12:30:00Z", "alarm"],
])("follows daylight saving in a weekday 08:00–21:00 window: %s is %s", async (instant, state) => {
  const { employee, location } = await createTenant({
    accessWindow: { days: [1, 2, 3, 4, 5], startTime: "08:00", endTime: "21:00" },
  });
  clock.setTime(instant);

  expect((await scanLocation(employee, location)).body.state).toBe(state);
});

it.each([
  ["2027-04-01T09:59:59Z", "requested"],
  ["2027-04-01T10:00:00Z", "alarm"],
])(
  "expires insurance at midnight in Honolulu without the job: %s is %s",
  async (instant, state) => {
    const { employee, location } = await createTenant({
      facility: { timezone: "Pacific/Honolulu" },
      insurance: { expiresOn: "2027-03-31" },
    });
    clock.setTime(instant);

    expect((await scanLocation(employee, location)).body.state).toBe(state);
  },
);

it("matches a group's window for its members only", async () => {
  const { employee, facility, vendor } = await createTenant();
  const lobby = await createLocation(facility);
  const { id: groupId } = await createGroup(vendor);
  const groupMember = await createEmployee(vendor, { groupId });
  await createAccessWindow(lobby, vendor, { groupId });

  expect((await scanLocation(groupMember, lobby)).body.matchedHours).not.toBeNull();
  expect((await scanLocation(employee, lobby)).body.matchedHours).toBeNull();
});

it("does not count another facility's approvals", async () => {
  const { employee } = await createTenant();
  const otherFacility = await createFacility();

  const response = await scanLocation(employee, otherFacility.location);

  expect(response.body.failures.map(({ code }) => code)).toEqual([
    "vendor_not_approved",
    "employee_not_approved",
    "document_missing",
    "document_missing",
    "outside_access_window",
  ]);
});

it("discloses only the name, vendor and portrait of someone unknown to the facility", async () => {
  const { location, security } = await createFacility();
  const { vendor } = await createVendor();
  const group = await createGroup(vendor);
  const employee = await createEmployee(vendor, { groupId: group.id, disabledAt: new Date() });
  await scanLocation(employee, location);

  const response = await security.api.get("/visits");

  expect(response.body.items).toMatchObject([
    {
      state: "alarm",
      employeeName: "Marisol Vega",
      vendorName: "Brightline Cleaning",
      portraitId: employee.portraitId,
      groupName: null,
      credentials: [],
      failures: [{ code: "vendor_not_approved" }, { code: "employee_not_approved" }],
    },
  ]);
});
