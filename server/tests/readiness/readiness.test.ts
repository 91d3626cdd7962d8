import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createEmployeeDocument, linkDocument } from "../support/fixtures/documents.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLocation, createResource } from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { linkVendor } from "../support/fixtures/vendors.js";
import { clock } from "../support/testServer.js";

const DAY_SHIFT = { days: [1, 2, 3, 4, 5], startTime: "07:00", endTime: "15:00" };

async function listReadiness(user, query = {}) {
  const response = await user.api.get("/readiness").query(query).expect(200);
  return response.body.items;
}

it("clears an employee for the day, with the day's hours", async () => {
  const { employee } = await createTenant({ accessWindow: DAY_SHIFT });

  expect(await listReadiness(employee)).toMatchObject([
    {
      facilityName: "Harbor Tower",
      date: "2027-01-11",
      isCleared: true,
      canEnterNow: true,
      hours: [{ startTime: "07:00", endTime: "15:00", locationNames: [] }],
    },
  ]);
});

it("is cleared for the day, but cannot enter, before the hours start", async () => {
  const { employee } = await createTenant({ accessWindow: DAY_SHIFT });
  clock.setTime("2027-01-11T06:59:00-05:00");

  expect(await listReadiness(employee)).toMatchObject([{ isCleared: true, canEnterNow: false }]);
});

it("lists every failure", async () => {
  const { employee } = await createTenant({
    facilityVendor: { status: "suspended" },
    photoId: { expiresOn: "2027-01-10" },
    accessWindow: { ...DAY_SHIFT, days: [6] },
  });

  const [readiness] = await listReadiness(employee);

  expect(readiness.failures).toMatchObject([
    { code: "vendor_suspended" },
    { code: "document_expired", documentType: "photo_id" },
    { code: "outside_access_window" },
  ]);
});

it.each([
  ["2027-01-16T05:59:00-05:00", true],
  ["2027-01-16T06:00:00-05:00", false],
])("counts Friday's night shift on Saturday at %s: %s", async (instant, isCleared) => {
  const { employee } = await createTenant({
    accessWindow: { days: [5], startTime: "22:00", endTime: "06:00" },
  });
  clock.setTime(instant);

  expect(await listReadiness(employee)).toMatchObject([{ isCleared }]);
});

it("counts one-time access as hours", async () => {
  const { admin, employee, location } = await createTenant({
    accessWindow: { ...DAY_SHIFT, days: [6] },
  });
  await admin.api.post("/access-overrides").send({
    employeeId: employee.id,
    locationId: location.id,
    startLocal: "2027-01-11T18:00",
    durationHours: 2,
    reason: "Burst pipe",
  });

  expect(await listReadiness(employee)).toMatchObject([
    { isCleared: true, hours: [{ startTime: "18:00", endTime: "20:00", isOverride: true }] },
  ]);
});

it("names the locations of hours that do not apply at every location", async () => {
  const { employee, facility } = await createTenant();
  await createLocation(facility, { name: "Lobby" });

  const [readiness] = await listReadiness(employee);

  expect(readiness.hours).toMatchObject([{ locationNames: ["Loading dock"] }]);
});

it("evaluates documents on the requested date", async () => {
  const { vendorAdmin } = await createTenant({ insurance: { expiresOn: "2027-01-20" } });

  const [readiness] = await listReadiness(vendorAdmin, { date: "2027-01-21" });

  expect(readiness.failures).toMatchObject([{ code: "document_expired" }]);
});

it("predicts the lock that a colleague's expiry causes on the requested date", async () => {
  const { employee, facility, vendor } = await createTenant({
    facility: { lockoutOnExpiry: true },
  });
  const colleague = await createEmployee(vendor, { fullName: "Noah Kim" });
  await linkEmployee(facility, colleague);
  await linkDocument(
    facility,
    await createEmployeeDocument(colleague, { expiresOn: "2027-01-20" }),
  );

  const [readiness] = await listReadiness(employee, { date: "2027-01-21" });

  expect(readiness.failures).toEqual([{ code: "vendor_locked" }]);
});

it("includes today's assignments", async () => {
  const { employee, location } = await createTenant();
  const dock = await createResource(location, { label: "Bay 2" });
  await createBooking(dock, { employeeId: employee.id });

  const [readiness] = await listReadiness(employee);

  expect(readiness.assignments).toMatchObject([{ label: "Bay 2" }]);
});

it("omits a facility to which the employee is not submitted", async () => {
  const { employee, vendor } = await createTenant();
  const { facility } = await createFacility({ name: "Eastgate Medical" });
  await linkVendor(facility, vendor);

  expect(await listReadiness(employee)).toMatchObject([{ facilityName: "Harbor Tower" }]);
});

it("shows an employee no colleague", async () => {
  const { employee, facility, vendor } = await createTenant();
  await linkEmployee(facility, await createEmployee(vendor, { fullName: "Noah Kim" }));

  expect(await listReadiness(employee)).toMatchObject([{ employeeId: employee.id }]);
});

it("pages a vendor's employees by name", async () => {
  const { facility, vendor, vendorAdmin } = await createTenant();
  await linkEmployee(facility, await createEmployee(vendor, { fullName: "Aisha Bello" }));

  const { body: firstPage } = await vendorAdmin.api.get("/readiness").query({ limit: 1 });
  const nextItems = await listReadiness(vendorAdmin, { cursor: firstPage.nextCursor });

  expect([firstPage.items, nextItems]).toMatchObject([
    [{ employeeName: "Aisha Bello" }],
    [{ employeeName: "Marisol Vega" }],
  ]);
});

it("returns 400 naming date for February 30", async () => {
  const { employee } = await createTenant();

  const response = await employee.api.get("/readiness").query({ date: "2027-02-30" });

  expectInvalidField(response, "date");
});
