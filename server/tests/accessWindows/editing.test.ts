import { expect, it } from "vitest";
import { accessWindows } from "../../src/db/schema/schedule.js";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createLocation, createStaffMember } from "../support/fixtures/facilities.js";
import { buildAccessWindowBody } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor, linkVendor } from "../support/fixtures/vendors.js";
import { listAuditEvents, listRows } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

function postAccessWindow(tenant, values) {
  return tenant.admin.api.post("/access-windows").send(buildAccessWindowBody(tenant, values));
}

it("creates an overnight window for a group", async () => {
  const tenant = await createTenant();
  const group = await createGroup(tenant.vendor, { name: "Night crew" });
  const values = { groupId: group.id, days: [5], startTime: "22:00", endTime: "06:00" };

  const response = await postAccessWindow(tenant, values);

  expect(response).toMatchObject({ status: 201, body: { ...values, groupName: "Night crew" } });
});

it("stores each day once, in order", async () => {
  const response = await postAccessWindow(await createTenant(), { days: [5, 0, 5] });

  expect(response.body.days).toEqual([0, 5]);
});

it.each([
  ["days", { days: [] }],
  ["days.0", { days: [7] }],
  ["startTime", { startTime: "24:00" }],
  ["fromDate", { fromDate: "2027-02-30" }],
  ["toDate", { fromDate: "2027-02-02", toDate: "2027-02-01" }],
])("returns 400 naming %s for %j", async (field, values) => {
  const response = await postAccessWindow(await createTenant(), values);

  expectInvalidField(response, field);
});

it("returns 400 for a group of another linked vendor", async () => {
  const tenant = await createTenant();
  const { vendor: otherVendor } = await createVendor();
  await linkVendor(tenant.facility, otherVendor);
  const group = await createGroup(otherVendor);

  const response = await postAccessWindow(tenant, { groupId: group.id });

  expectInvalidField(response, "groupId");
});

it("saves one window to several locations", async () => {
  const tenant = await createTenant();
  const lobby = await createLocation(tenant.facility, { name: "Lobby" });
  const body = buildAccessWindowBody(tenant, { locationIds: [tenant.location.id, lobby.id] });

  const response = await tenant.admin.api.post("/access-windows/batch").send(body);

  const locationNames = response.body.items.map(({ locationName }) => locationName);
  expect(locationNames.sort()).toEqual(["Loading dock", "Lobby"]);
});

it("saves nothing when one location is outside the admin's limit", async () => {
  const tenant = await createTenant();
  const lobby = await createLocation(tenant.facility, { name: "Lobby" });
  const lobbyAdmin = await createStaffMember(tenant.facility, {
    role: "admin",
    locationIds: [lobby.id],
  });
  const body = buildAccessWindowBody(tenant, { locationIds: [lobby.id, tenant.location.id] });

  await lobbyAdmin.api.post("/access-windows/batch").send(body).expect(404);

  expect(await listRows(accessWindows)).toEqual([tenant.accessWindow]);
});

it("changes only the given fields", async () => {
  const { admin, accessWindow } = await createTenant();

  const response = await admin.api
    .patch(`/access-windows/${accessWindow.id}`)
    .send({ endTime: "18:00" });

  expect(response.body).toMatchObject({ ...accessWindow, endTime: "18:00" });
});

it("returns 400 when a new toDate precedes the stored fromDate", async () => {
  const { admin, accessWindow } = await createTenant({ accessWindow: { fromDate: "2027-01-10" } });

  const response = await admin.api
    .patch(`/access-windows/${accessWindow.id}`)
    .send({ toDate: "2027-01-09" });

  expectInvalidField(response, "toDate");
});

it("deletes a window", async () => {
  const { admin, accessWindow } = await createTenant();

  await admin.api.delete(`/access-windows/${accessWindow.id}`).expect(204);

  expect(await listRows(accessWindows)).toEqual([]);
});

it("audits each change under the vendor's name", async () => {
  const tenant = await createTenant();
  const { body } = await postAccessWindow(tenant);
  await tenant.admin.api.patch(`/access-windows/${body.id}`).send({ days: [1] });
  await tenant.admin.api.delete(`/access-windows/${body.id}`);

  expect(await listAuditEvents()).toMatchObject([
    { action: "access_window.create", subjectName: "Brightline Cleaning" },
    { action: "access_window.update", details: { changedFields: ["days"] } },
    { action: "access_window.delete" },
  ]);
});

it.each(["vendorAdmin", "employee"])("emits a new window to the %s", async (memberName) => {
  const tenant = await createTenant();
  const socket = await connectSocket(tenant[memberName]);

  const { body } = await postAccessWindow(tenant);

  expect(await socket.listChanges()).toEqual([{ entityType: "access_window", entityId: body.id }]);
});
