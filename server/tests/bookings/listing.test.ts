import { expect, it } from "vitest";
import { createTenantWithElevator, postBooking } from "../support/fixtures/bookings.js";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import {
  createLobbyStaffMember,
  createLocation,
  createResource,
} from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createGroup, createVendor } from "../support/fixtures/vendors.js";
import { clock } from "../support/testServer.js";

async function listBookings(member, query = {}) {
  const response = await member.api.get("/bookings").query(query);
  return response.body.items;
}

async function createDockBooking(location, values) {
  return createBooking(await createResource(location), values);
}

it("lists the bookings that overlap a facility date, earliest first", async () => {
  const tenant = await createTenantWithElevator();
  await postBooking(tenant, { startLocal: "2027-01-12T23:00", endLocal: "2027-01-13T00:00" });
  await postBooking(tenant, { startLocal: "2027-01-13T00:00", endLocal: "2027-01-13T01:00" });
  await postBooking(tenant, { startLocal: "2027-01-11T22:00", endLocal: "2027-01-12T02:00" });
  await postBooking(tenant, { startLocal: "2027-01-11T20:00", endLocal: "2027-01-11T21:00" });

  expect(await listBookings(tenant.admin, { date: "2027-01-12" })).toMatchObject([
    { startLocal: "2027-01-11T22:00" },
    { startLocal: "2027-01-12T23:00" },
  ]);
});

it("lists the bookings that have not ended when no date is given", async () => {
  const tenant = await createTenantWithElevator();
  await postBooking(tenant, { startTime: "09:00", endTime: "10:00" });
  await postBooking(tenant, { startTime: "10:00", endTime: "11:00" });
  clock.setTime("2027-01-11T10:30:00-05:00");

  expect(await listBookings(tenant.security)).toMatchObject([{ startLocal: "2027-01-11T10:00" }]);
});

it("filters by location", async () => {
  const { facility, admin, elevator } = await createTenantWithElevator();
  const lobby = await createLocation(facility, { name: "Lobby" });
  const { id } = await createDockBooking(lobby);
  await createBooking(elevator);

  expect(await listBookings(admin, { locationId: lobby.id })).toMatchObject([{ id }]);
});

it("omits the facility's holds with hasAssignee", async () => {
  const { location, security, employee } = await createTenantWithElevator();
  const { id } = await createDockBooking(location, { employeeId: employee.id });
  await createDockBooking(location);

  expect(await listBookings(security, { hasAssignee: true })).toMatchObject([{ id }]);
});

it("hides the bookings outside a location limit", async () => {
  const { facility, elevator } = await createTenantWithElevator();
  const officer = await createLobbyStaffMember(facility, "security");
  await createBooking(elevator);

  expect(await listBookings(officer)).toEqual([]);
});

it("shows a vendor admin only the vendor's own bookings", async () => {
  const { location, vendorAdmin, employee } = await createTenantWithElevator();
  const { vendor: otherVendor } = await createVendor();
  const otherGroup = await createGroup(otherVendor);
  const { id } = await createDockBooking(location, { employeeId: employee.id });
  await createDockBooking(location, { groupId: otherGroup.id });
  await createDockBooking(location);

  expect(await listBookings(vendorAdmin)).toMatchObject([{ id }]);
});

it("shows an employee their group's booking and not a colleague's", async () => {
  const { facility, location, vendor, employee: colleague } = await createTenantWithElevator();
  const group = await createGroup(vendor);
  const employee = await createEmployee(vendor, { groupId: group.id });
  await linkEmployee(facility, employee);
  const { id } = await createDockBooking(location, { groupId: group.id });
  await createDockBooking(location, { employeeId: colleague.id });

  expect(await listBookings(employee)).toMatchObject([{ id }]);
});
