import { expect, it } from "vitest";
import { listAssignments } from "../../src/modules/bookings/listAssignments.js";
import { createTenantWithElevator, postBooking } from "../support/fixtures/bookings.js";
import { createEmployee } from "../support/fixtures/employees.js";
import { createFacility, createLocation, createResource } from "../support/fixtures/facilities.js";
import { createBooking } from "../support/fixtures/schedule.js";
import { createGroup } from "../support/fixtures/vendors.js";
import { clock, database } from "../support/testServer.js";

function listEmployeeAssignments(facility, employees) {
  const subjects = employees.map(({ id, groupId }) => ({
    employeeId: id,
    groupId,
    facilityId: facility.id,
  }));
  return listAssignments(database, subjects, clock.getCurrentTime());
}

it.each([
  ["22:00", "2027-01-11T00:00", "2027-01-11T01:00", 1],
  ["22:00", "2027-01-10T23:00", "2027-01-11T00:00", 0],
  ["22:00", "2027-01-12T09:59", "2027-01-12T11:00", 1],
  ["22:00", "2027-01-12T10:00", "2027-01-12T11:00", 0],
  ["01:00", "2027-01-11T23:00", "2027-01-12T01:00", 1],
  ["01:00", "2027-01-12T00:00", "2027-01-12T01:00", 0],
])(
  "on January 11 at %s, a booking from %s to %s gives %i assignments",
  async (time, startLocal, endLocal, expectedCount) => {
    const tenant = await createTenantWithElevator();
    await postBooking(tenant, { employeeId: tenant.employee.id, startLocal, endLocal });
    clock.setTime(`2027-01-11T${time}:00-05:00`);

    const [assignments] = await listEmployeeAssignments(tenant.facility, [tenant.employee]);

    expect(assignments).toHaveLength(expectedCount);
  },
);

it("assigns a group's booking to its members only", async () => {
  const { facility, vendor, elevator, employee } = await createTenantWithElevator();
  const group = await createGroup(vendor);
  const member = await createEmployee(vendor, { groupId: group.id });
  await createBooking(elevator, { groupId: group.id });

  const assignments = await listEmployeeAssignments(facility, [employee, member]);

  expect(assignments).toMatchObject([[], [{ kind: "elevator", label: "Freight B" }]]);
});

it("names the location of a booking elsewhere in the facility", async () => {
  const { facility, employee } = await createTenantWithElevator();
  const lobby = await createLocation(facility, { name: "Lobby" });
  await createBooking(await createResource(lobby), { employeeId: employee.id });

  const assignments = await listEmployeeAssignments(facility, [employee]);

  expect(assignments).toMatchObject([[{ locationName: "Lobby" }]]);
});

it("omits the employee's booking at another facility", async () => {
  const { facility, employee } = await createTenantWithElevator();
  const { location: otherLocation } = await createFacility();
  await createBooking(await createResource(otherLocation), { employeeId: employee.id });

  expect(await listEmployeeAssignments(facility, [employee])).toEqual([[]]);
});
