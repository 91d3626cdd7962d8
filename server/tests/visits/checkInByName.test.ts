import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLocation, createStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";

function checkInByName(staffMember, employee, location) {
  return staffMember.api.post("/visits").send({ employeeId: employee.id, locationId: location.id });
}

it("starts a request with manual check-out for an employee without an account", async () => {
  const { employee, location, security } = await createTenant({ employee: { userId: null } });

  const response = await checkInByName(security, employee, location);

  expect(response.body).toMatchObject({
    state: "requested",
    portraitId: employee.portraitId,
    isCheckInByName: true,
    isAutoCheckOutEnabled: false,
  });
});

it("audits the officer who started it", async () => {
  const { employee, location, security } = await createTenant();

  await checkInByName(security, employee, location);

  expect(await listAuditEvents()).toMatchObject([
    { action: "visit.request_by_name", actorName: "Omar Haddad", subjectName: "Marisol Vega" },
  ]);
});

it("runs the same checks as a scan", async () => {
  const { employee, location, security } = await createTenant({
    facilityEmployee: { status: "pending" },
  });

  const response = await checkInByName(security, employee, location);

  expect(response.body).toMatchObject({
    state: "alarm",
    failures: [{ code: "employee_not_approved" }],
  });
});

it("returns 404 for an employee who was not submitted to the facility", async () => {
  const { location, security, vendor } = await createTenant();

  const response = await checkInByName(security, await createEmployee(vendor), location);

  expect(response.status).toBe(404);
});

it("refuses an inactive location", async () => {
  const { employee, facility, security } = await createTenant();
  const location = await createLocation(facility, { active: false });

  const response = await checkInByName(security, employee, location);

  expect(response).toMatchObject({ status: 400, body: { code: "location_closed" } });
});

it("returns the open visit of someone who is on site", async () => {
  const { employee, location, security } = await createTenant();
  const visit = await createGrantedVisit(employee, location);

  expect((await checkInByName(security, employee, location)).body.id).toBe(visit.id);
});

it("does not disclose an open visit outside the officer's locations", async () => {
  const { employee, facility, location } = await createTenant();
  const lobby = await createLocation(facility);
  const officer = await createStaffMember(facility, { role: "security", locationIds: [lobby.id] });
  await createGrantedVisit(employee, location);

  const response = await checkInByName(officer, employee, lobby);

  expect(response).toMatchObject({ status: 409, body: { code: "visit_open_elsewhere" } });
});
