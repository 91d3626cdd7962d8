import { expect, it, vi } from "vitest";
import { MINUTE_MS } from "../../src/utils/durations.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import {
  createAlarm,
  createGrantedVisit,
  createVisit,
  fetchVisit,
} from "../support/fixtures/visits.js";
import { clock, database } from "../support/testServer.js";

async function listVisitIds(user, queryString = "") {
  const response = await user.api.get(`/visits?${queryString}`).expect(200);
  return response.body.items.map(({ id }) => id);
}

it.each(["admin", "security", "vendorAdmin", "employee"])(
  "lists no visit of another tenant for %s",
  async (role) => {
    const [tenant, otherTenant] = await Promise.all([createTenant(), createTenant()]);
    const visit = await createVisit(tenant.employee, tenant.location);
    await createVisit(otherTenant.employee, otherTenant.location);

    expect(await listVisitIds(tenant[role])).toEqual([visit.id]);
  },
);

it("hides a coworker's visit from an employee", async () => {
  const { employee, location, vendor } = await createTenant();
  await createVisit(await createEmployee(vendor), location);

  expect(await listVisitIds(employee)).toEqual([]);
});

it("hides other locations' visits from a limited admin", async () => {
  const { employee, facility, location } = await createTenant();
  const limitedAdmin = await createLobbyStaffMember(facility, "admin");
  await createVisit(employee, location);

  expect(await listVisitIds(limitedAdmin)).toEqual([]);
});

it("lists the visits in any of several states, newest first", async () => {
  const { employee, location, security } = await createTenant();
  const alarm = await createAlarm(employee, location);
  clock.advanceTime(MINUTE_MS);
  const request = await createVisit(employee, location);
  await createVisit(employee, location, { state: "denied" });

  expect(await listVisitIds(security, "state=requested&state=alarm")).toEqual([
    request.id,
    alarm.id,
  ]);
});

it("lists the visits with failures, whatever their later state", async () => {
  const { admin, employee, location } = await createTenant();
  const deniedAlarm = await createAlarm(employee, location, { state: "denied" });
  await createVisit(employee, location, { state: "denied" });

  expect(await listVisitIds(admin, "hasFailures=true")).toEqual([deniedAlarm.id]);
});

it("filters by employee", async () => {
  const { employee, location, vendor, vendorAdmin } = await createTenant();
  const visit = await createVisit(employee, location);
  await createVisit(await createEmployee(vendor), location);

  expect(await listVisitIds(vendorAdmin, `employeeId=${employee.id}`)).toEqual([visit.id]);
});

it("reads the session, the visits and their assignments in three queries", async () => {
  const { location, security, vendor } = await createTenant();
  for (let index = 0; index < 5; index += 1) {
    await createGrantedVisit(await createEmployee(vendor), location);
  }
  const querySpy = vi.spyOn(database.$client, "query");

  await listVisitIds(security, "state=granted");

  // Drizzle passes a configuration object; the socket adapter's own queries are text.
  expect(querySpy.mock.calls.filter(([query]) => typeof query === "object")).toHaveLength(3);
});

it.each([
  ["2027-01-12T02:59:00Z", false],
  ["2027-01-12T03:01:00Z", true],
])("marks a visit granted at 13:00Z as overdue after 14 hours: %s", async (instant, isOverdue) => {
  const { admin, employee, location } = await createTenant();
  await createGrantedVisit(employee, location, { decidedAt: new Date("2027-01-11T13:00:00Z") });
  clock.setTime(instant);

  const response = await admin.api.get("/visits?state=granted");

  expect(response.body.items).toMatchObject([{ isOverdue }]);
});

it("tells the employee that a visit gives no pass once a credential has expired", async () => {
  const { employee, location } = await createTenant({ photoId: { expiresOn: "2027-01-10" } });
  const visit = await createGrantedVisit(employee, location);

  expect((await fetchVisit(employee, visit)).noPassReason).toBe("check_failed");
});
