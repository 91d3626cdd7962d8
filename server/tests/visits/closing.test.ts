import { expect, it } from "vitest";
import { HOUR_MS } from "../../src/utils/durations.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, createVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";
import { clock } from "../support/testServer.js";

it("lets the employee cancel a request", async () => {
  const { employee, location } = await createTenant();
  const visit = await createVisit(employee, location);

  const response = await employee.api.post(`/visits/${visit.id}/cancel`);

  expect(response.body).toMatchObject({ state: "cancelled", cancelReason: "employee" });
});

it.each(["alarm", "granted", "denied"])("refuses to cancel a visit in state %s", async (state) => {
  const { employee, location } = await createTenant();
  const visit = await createVisit(employee, location, { state });

  const response = await employee.api.post(`/visits/${visit.id}/cancel`);

  expect(response).toMatchObject({ status: 409, body: { code: "visit_not_requested" } });
});

it.each(["employee", "security", "admin"])("lets %s check a visit out", async (role) => {
  const tenant = await createTenant();
  const visit = await createGrantedVisit(tenant.employee, tenant.location);
  clock.setTime("2027-01-11T20:00:00Z");

  const response = await tenant[role].api.post(`/visits/${visit.id}/check-out`);

  expect(response.body).toMatchObject({
    state: "checked_out",
    checkOutAt: "2027-01-11T20:00:00.000Z",
  });
});

it("lets a disabled employee of a suspended vendor check out", async () => {
  const { employee, location } = await createTenant({
    employee: { disabledAt: clock.getCurrentTime() },
    facilityVendor: { status: "suspended" },
  });
  const visit = await createGrantedVisit(employee, location);

  const response = await employee.api.post(`/visits/${visit.id}/check-out`);

  expect(response.body.state).toBe("checked_out");
});

it("changes nothing on a repeated check-out", async () => {
  const { employee, location } = await createTenant();
  const visit = await createGrantedVisit(employee, location);
  const firstResponse = await employee.api.post(`/visits/${visit.id}/check-out`);
  clock.advanceTime(HOUR_MS);

  const response = await employee.api.post(`/visits/${visit.id}/check-out`);

  expect(response.body).toEqual(firstResponse.body);
  expect(await listAuditEvents()).toMatchObject([{ action: "visit.check_out" }]);
});

it("refuses to check out a request", async () => {
  const { employee, location } = await createTenant();
  const visit = await createVisit(employee, location);

  const response = await employee.api.post(`/visits/${visit.id}/check-out`);

  expect(response).toMatchObject({ status: 409, body: { code: "visit_not_granted" } });
});
