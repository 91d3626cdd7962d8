import { expect, it } from "vitest";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, createVisit, fetchVisit } from "../support/fixtures/visits.js";
import { listAuditEvents } from "../support/rows.js";

function setAutoCheckOut(employee, visit, isEnabled) {
  return employee.api.put(`/visits/${visit.id}/auto-check-out`).send({ isEnabled }).expect(200);
}

it("shows security that a waiting employee's phone is tracking", async () => {
  const { employee, location, security } = await createTenant();
  const visit = await createVisit(employee, location);

  await setAutoCheckOut(employee, visit, true);

  expect((await fetchVisit(security, visit)).isAutoCheckOutEnabled).toBe(true);
});

it("returns a visit to manual check-out", async () => {
  const { employee, location } = await createTenant();
  const visit = await createGrantedVisit(employee, location, { isAutoCheckOutEnabled: true });

  const response = await setAutoCheckOut(employee, visit, false);

  expect(response.body.isAutoCheckOutEnabled).toBe(false);
});

it("audits a repeated setting once", async () => {
  const { employee, location } = await createTenant();
  const visit = await createGrantedVisit(employee, location);

  await setAutoCheckOut(employee, visit, true);
  await setAutoCheckOut(employee, visit, true);

  expect(await listAuditEvents()).toMatchObject([{ action: "visit.enable_auto_check_out" }]);
});

it("leaves a closed visit unchanged", async () => {
  const { employee, location } = await createTenant();
  const visit = await createGrantedVisit(employee, location, { state: "checked_out" });

  const response = await setAutoCheckOut(employee, visit, true);

  expect(response.body.isAutoCheckOutEnabled).toBe(false);
});
