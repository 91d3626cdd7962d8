import { expect, it } from "vitest";
import { createEmployee } from "../support/fixtures/employees.js";
import { createRollCall, endRollCall, startRollCall } from "../support/fixtures/rollCalls.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVendor } from "../support/fixtures/vendors.js";
import { createGrantedVisit, createVisit } from "../support/fixtures/visits.js";
import { pushGateway, runPendingJobs } from "../support/testServer.js";

it("lists everyone on site by vendor and name", async () => {
  const { security, location, vendor, employee } = await createTenant();
  const { vendor: otherVendor } = await createVendor({ name: "Apex Elevator" });
  await createGrantedVisit(employee, location);
  await createGrantedVisit(await createEmployee(vendor, { fullName: "Aisha Bello" }), location);
  await createGrantedVisit(await createEmployee(otherVendor, { fullName: "Sam Ortiz" }), location);

  const { entries } = await startRollCall(security);

  expect(entries).toMatchObject([
    { vendorName: "Apex Elevator", employeeName: "Sam Ortiz", isSafe: false },
    { vendorName: "Brightline Cleaning", employeeName: "Aisha Bello", isSafe: false },
    { vendorName: "Brightline Cleaning", employeeName: "Marisol Vega", isSafe: false },
  ]);
});

it.each(["requested", "denied", "checked_out"])("omits a visit in state %s", async (state) => {
  const { security, location, employee } = await createTenant();
  await createVisit(employee, location, { state });

  expect((await startRollCall(security)).entries).toEqual([]);
});

it("omits people at another facility", async () => {
  const { security, employee } = await createTenant();
  await createGrantedVisit(employee, (await createTenant()).location);

  expect((await startRollCall(security)).entries).toEqual([]);
});

it("keeps someone unaccounted for who checks out after the start", async () => {
  const { security, location, employee } = await createTenant();
  const visit = await createGrantedVisit(employee, location);
  const rollCall = await startRollCall(security);

  await employee.api.post(`/visits/${visit.id}/check-out`).expect(200);

  const response = await security.api.get(`/roll-calls/${rollCall.id}`);
  expect(response.body).toMatchObject({ entryCount: 1, safeCount: 0 });
});

it("returns one roll call to concurrent starts", async () => {
  const { admin, security } = await createTenant();

  const [first, second] = await Promise.all([startRollCall(admin), startRollCall(security)]);

  expect(first.id).toBe(second.id);
});

it("starts a new roll call after the previous one has ended", async () => {
  const { security, rollCall } = await createRollCall();
  await endRollCall(security, rollCall);

  expect((await startRollCall(security)).id).not.toBe(rollCall.id);
});

it("sends a push to the employees on site and to the other staff", async () => {
  const tenant = await createTenant();
  await createEmployee(tenant.vendor, { fullName: "Off Site" });
  await createRollCall(tenant);

  await runPendingJobs();

  const titles = pushGateway.messages.map(({ userId, title }) => [userId, title]);
  expect(Object.fromEntries(titles)).toEqual({
    [tenant.employee.userId]: "Evacuation at Harbor Tower",
    [tenant.admin.userId]: "Roll call started",
  });
});

it("lists only an employee's own entry to them", async () => {
  const tenant = await createTenant();
  await createGrantedVisit(await createEmployee(tenant.vendor), tenant.location);
  const { employee } = await createRollCall(tenant);

  const response = await employee.api.get("/roll-call-entries");

  expect(response.body.items).toMatchObject([
    { employeeId: employee.id, facilityName: "Harbor Tower" },
  ]);
});
