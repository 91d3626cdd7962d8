import { describe, expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLocation, createResource } from "../support/fixtures/facilities.js";
import {
  createCompletedVisit,
  createManyVisits,
  listCells,
  runPreview,
} from "../support/fixtures/reports.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { createAlarm, createGrantedVisit, createVisit } from "../support/fixtures/visits.js";

async function createNorthwindEmployee(facility) {
  const { vendor } = await createVendor({ name: "Northwind HVAC" });
  await linkVendor(facility, vendor);
  return createEmployee(vendor, { fullName: "Tom Becker" });
}

describe("totals", () => {
  it("sums unrounded hours and gives a denied visit none", async () => {
    const tenant = await createTenant();
    for (const hour of [10, 11, 12])
      await createCompletedVisit(tenant, `2027-01-11T${hour}:00Z`, 20);
    await createVisit(tenant.employee, tenant.location, {
      state: "denied",
      decidedAt: new Date("2027-01-11T14:00Z"),
    });

    const result = await runPreview(tenant.admin, { columns: ["hours"] });

    expect(listCells(result)).toEqual([["0.33"], ["0.33"], ["0.33"], [null]]);
    expect(result.totals).toEqual({ hours: 1, visitCount: 4, vendorCount: 1 });
  });

  it("lists the hours of every local day of the period", async () => {
    const tenant = await createTenant();
    await createCompletedVisit(tenant, "2027-01-12T22:00-05:00", 480);

    const { hoursByDay } = await runPreview(tenant.admin);

    expect(hoursByDay.map(({ hours }) => hours)).toEqual([0, 8, 0, 0, 0, 0, 0]);
  });

  it("lists the vendor with the most hours first", async () => {
    const tenant = await createTenant();
    const employee = await createNorthwindEmployee(tenant.facility);
    await createCompletedVisit(tenant, "2027-01-11T10:00Z", 60);
    await createCompletedVisit({ ...tenant, employee }, "2027-01-11T10:00Z", 150);

    const { hoursByVendor } = await runPreview(tenant.admin);

    expect(hoursByVendor).toMatchObject([
      { vendorName: "Northwind HVAC", hours: 2.5 },
      { vendorName: "Brightline Cleaning", hours: 1 },
    ]);
  });

  it("pages through visits with the same grant time without losing any", async () => {
    const tenant = await createTenant();
    await createManyVisits(tenant, 5);

    const firstPage = await runPreview(tenant.admin, { limit: 3 });
    const secondPage = await runPreview(tenant.admin, { limit: 3, cursor: firstPage.nextCursor });

    const visitIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(new Set(visitIds).size).toBe(5);
  });
});

describe("filters", () => {
  it("filters by vendor", async () => {
    const tenant = await createTenant();
    const employee = await createNorthwindEmployee(tenant.facility);
    await createGrantedVisit(tenant.employee, tenant.location);
    await createGrantedVisit(employee, tenant.location);

    const result = await runPreview(tenant.admin, {
      vendorIds: [employee.vendorId],
      columns: ["employee"],
    });

    expect(listCells(result)).toEqual([["Tom Becker"]]);
  });

  it("filters by location", async () => {
    const tenant = await createTenant();
    const lobby = await createLocation(tenant.facility, { name: "Lobby" });
    await createCompletedVisit(tenant, "2027-01-11T10:00Z");
    await createGrantedVisit(tenant.employee, lobby);

    const result = await runPreview(tenant.admin, {
      locationIds: [lobby.id],
      columns: ["location"],
    });

    expect(listCells(result)).toEqual([["Lobby"]]);
  });

  it("matches the outcome alarm after the alarm was denied", async () => {
    const { admin, employee, location } = await createTenant();
    const alarm = await createAlarm(employee, location, { state: "denied" });
    await createVisit(employee, location, { state: "denied" });

    const result = await runPreview(admin, { outcomes: ["alarm"] });

    expect(result.items).toMatchObject([{ id: alarm.id }]);
  });

  it("omits the employee's visits to another facility", async () => {
    const { admin, employee } = await createTenant();
    await createGrantedVisit(employee, (await createFacility()).location);

    expect((await runPreview(admin)).items).toEqual([]);
  });
});

describe("columns", () => {
  it("shows the employee's dock and the group's elevator", async () => {
    const { admin, employee, location, vendor } = await createTenant();
    const group = await createGroup(vendor);
    const elevator = await createResource(location, { kind: "elevator", label: "Freight B" });
    await createBooking(await createResource(location), { employeeId: employee.id });
    await createBooking(elevator, { groupId: group.id });
    await createGrantedVisit(employee, location, { groupId: group.id });

    const result = await runPreview(admin, { columns: ["elevator", "dock", "group"] });

    expect(listCells(result)).toEqual([["Freight B", "Bay 2", "Day crew"]]);
  });

  it("omits a dock that another facility booked", async () => {
    const { admin, employee, location } = await createTenant();
    const foreignDock = await createResource((await createFacility()).location);
    await createBooking(foreignDock, { employeeId: employee.id });
    await createGrantedVisit(employee, location);

    const result = await runPreview(admin, { period: "realtime", columns: ["dock"] });

    expect(listCells(result)).toEqual([[null]]);
  });

  it("gives the officer's reason and the failures in the admin's language", async () => {
    const { admin, employee, location } = await createTenant();
    await admin.api.patch("/me").send({ locale: "es" }).expect(200);
    await createAlarm(employee, location, { state: "denied", denyReasonCode: "not_expected" });

    const result = await runPreview(admin, { columns: ["reason"] });

    expect(result.columns).toEqual([{ key: "reason", header: "Motivo" }]);
    expect(listCells(result)).toEqual([["No se le espera hoy · Fuera del horario de acceso"]]);
  });

  it("discloses only approval failures for someone unknown to the facility", async () => {
    const { admin, employee, location } = await createTenant();
    await createAlarm(employee, location, {
      isEmployeeKnown: false,
      failures: [{ code: "employee_not_approved" }, { code: "employee_disabled" }],
    });

    const result = await runPreview(admin, { columns: ["reason"] });

    expect(listCells(result)).toEqual([["Employee not approved"]]);
  });
});
