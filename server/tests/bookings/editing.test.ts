import { expect, it } from "vitest";
import { expectInvalidField } from "../support/expectInvalidField.js";
import { createTenantWithElevator, postBooking } from "../support/fixtures/bookings.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createLobbyStaffMember, createResource } from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createGroup } from "../support/fixtures/vendors.js";
import { listAuditEvents } from "../support/rows.js";
import { connectSocket } from "../support/socketClient.js";

it.each([
  ["standard time", "2027-01-11", "09:00", "2027-01-11T14:00:00.000Z"],
  ["daylight-saving time", "2027-03-14", "09:00", "2027-03-14T13:00:00.000Z"],
  ["the repeated hour", "2027-11-07", "01:30", "2027-11-07T05:30:00.000Z"],
])("reads startLocal as facility time in %s", async (_name, date, startTime, start) => {
  const response = await postBooking(await createTenantWithElevator(), { date, startTime });

  expect(response).toMatchObject({ status: 201, body: { start } });
});

it("returns 400 for a time that daylight saving skips", async () => {
  const tenant = await createTenantWithElevator();

  const response = await postBooking(tenant, { date: "2027-03-14", startTime: "02:30" });

  expect(response).toMatchObject({
    status: 400,
    body: { code: "nonexistent_local_time", fields: { startLocal: expect.any(String) } },
  });
});

it.each([
  ["endLocal", { startTime: "09:00", endTime: "09:00" }],
  ["endLocal", { startTime: "09:00", endTime: "08:00" }],
  ["startLocal", { startLocal: "2027-02-30T09:00" }],
  ["startLocal", { startLocal: "2027-01-11T09:00Z" }],
  ["startLocal", { startLocal: "0000-01-11T09:00" }],
])("returns 400 naming %s for %j", async (field, values) => {
  const response = await postBooking(await createTenantWithElevator(), values);

  expectInvalidField(response, field);
});

it("returns 400 for both an employee and a group", async () => {
  const tenant = await createTenantWithElevator();
  const group = await createGroup(tenant.vendor);

  const response = await postBooking(tenant, { employeeId: tenant.employee.id, groupId: group.id });

  expectInvalidField(response, "groupId");
});

it("names the group and its vendor", async () => {
  const tenant = await createTenantWithElevator();
  const group = await createGroup(tenant.vendor, { name: "Day crew" });

  const response = await postBooking(tenant, { groupId: group.id });

  expect(response.body).toMatchObject({ groupName: "Day crew", vendorName: "Brightline Cleaning" });
});

it("returns 404 for an employee who is not submitted to the facility", async () => {
  const tenant = await createTenantWithElevator();
  const employee = await createEmployee(tenant.vendor);

  const response = await postBooking(tenant, { employeeId: employee.id });

  expect(response.status).toBe(404);
});

it("keeps the booking of a withdrawn employee editable", async () => {
  const { admin, vendor, elevator } = await createTenantWithElevator();
  const withdrawnEmployee = await createEmployee(vendor);
  const booking = await createBooking(elevator, { employeeId: withdrawnEmployee.id });

  const response = await admin.api
    .patch(`/bookings/${booking.id}`)
    .send({ endLocal: "2027-01-11T12:00" });

  expect(response.status).toBe(200);
});

it("returns 409 for a disabled resource", async () => {
  const tenant = await createTenantWithElevator();
  const dock = await createResource(tenant.location, { active: false });

  const response = await postBooking(tenant, { resourceId: dock.id });

  expect(response).toMatchObject({ status: 409, body: { code: "resource_disabled" } });
});

it("returns 404 to an admin limited to another location", async () => {
  const { facility, elevator } = await createTenantWithElevator();
  const admin = await createLobbyStaffMember(facility, "admin");

  const response = await postBooking({ admin, elevator });

  expect(response.status).toBe(404);
});

it("audits each change under the resource's label", async () => {
  const tenant = await createTenantWithElevator();
  const { body } = await postBooking(tenant);
  await tenant.admin.api.patch(`/bookings/${body.id}`).send({ employeeId: tenant.employee.id });
  await tenant.admin.api.delete(`/bookings/${body.id}`);

  expect(await listAuditEvents()).toMatchObject([
    { action: "booking.create", subjectName: "Freight B" },
    { action: "booking.update", details: { changedFields: ["employeeId"] } },
    { action: "booking.delete" },
  ]);
});

it("emits a change of assignee to the previous employee", async () => {
  const { admin, elevator, employee } = await createTenantWithElevator();
  const booking = await createBooking(elevator, { employeeId: employee.id });
  const socket = await connectSocket(employee);

  await admin.api.patch(`/bookings/${booking.id}`).send({ employeeId: null });

  expect(await socket.listChanges()).toEqual([{ entityType: "booking", entityId: booking.id }]);
});

it("emits nothing to a vendor about a booking that the facility holds", async () => {
  const tenant = await createTenantWithElevator();
  const socket = await connectSocket(tenant.vendorAdmin);

  await postBooking(tenant);

  expect(await socket.listChanges()).toEqual([]);
});
