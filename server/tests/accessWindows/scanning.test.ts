import { expect, it } from "vitest";
import { createLocation, createResource } from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { scanLocation } from "../support/fixtures/visits.js";

const WINDOW_ALARM = { state: "alarm", failures: [{ code: "outside_access_window" }] };

async function scanQrCode({ employee, location }) {
  const response = await scanLocation(employee, location);
  return response.body;
}

it("raises an alarm once the window is deleted", async () => {
  const tenant = await createTenant();

  await tenant.admin.api.delete(`/access-windows/${tenant.accessWindow.id}`);

  expect(await scanQrCode(tenant)).toMatchObject(WINDOW_ALARM);
});

it("raises an alarm once the window is moved to another location", async () => {
  const tenant = await createTenant();
  const lobby = await createLocation(tenant.facility, { name: "Lobby" });

  await tenant.admin.api
    .patch(`/access-windows/${tenant.accessWindow.id}`)
    .send({ locationId: lobby.id });

  expect(await scanQrCode(tenant)).toMatchObject(WINDOW_ALARM);
});

it("confers no access through a booking", async () => {
  const tenant = await createTenant({ accessWindow: { toDate: "2026-12-31" } });

  await createBooking(await createResource(tenant.location), { employeeId: tenant.employee.id });

  expect(await scanQrCode(tenant)).toMatchObject(WINDOW_ALARM);
});
