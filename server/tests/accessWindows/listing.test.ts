import { expect, it } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import {
  createFacility,
  createLocation,
  createStaffMember,
} from "../support/fixtures/facilities.js";
import { createAccessWindow } from "../support/fixtures/schedule.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor, linkVendor } from "../support/fixtures/vendors.js";

async function listWindowIds(member, query = {}) {
  const response = await member.api.get("/access-windows").query(query);
  return response.body.items.map(({ id }) => id);
}

async function createOtherVendorWindow({ facility, location }) {
  const { vendor } = await createVendor({ name: "Apex Elevator" });
  await linkVendor(facility, vendor);
  return createAccessWindow(location, vendor);
}

it("pages by vendor name", async () => {
  const tenant = await createTenant({ vendor: { name: "Zenith Glass" } });
  await createOtherVendorWindow(tenant);
  const firstPage = await tenant.admin.api.get("/access-windows").query({ limit: 1 });

  const ids = await listWindowIds(tenant.admin, { cursor: firstPage.body.nextCursor });

  expect(ids).toEqual([tenant.accessWindow.id]);
});

it("filters by vendor", async () => {
  const tenant = await createTenant();
  const { id, vendorId } = await createOtherVendorWindow(tenant);

  expect(await listWindowIds(tenant.admin, { vendorId })).toEqual([id]);
});

it("hides a shared vendor's windows at another facility", async () => {
  const { admin, vendor, accessWindow } = await createTenant();
  const { location: otherLocation } = await createFacility();
  await createAccessWindow(otherLocation, vendor);

  expect(await listWindowIds(admin)).toEqual([accessWindow.id]);
});

it("shows a location-limited admin only the windows of those locations", async () => {
  const { facility, vendor } = await createTenant();
  const lobby = await createLocation(facility, { name: "Lobby" });
  const lobbyWindow = await createAccessWindow(lobby, vendor);
  const lobbyAdmin = await createStaffMember(facility, { role: "admin", locationIds: [lobby.id] });

  expect(await listWindowIds(lobbyAdmin)).toEqual([lobbyWindow.id]);
});

it("shows a vendor admin only the vendor's own windows", async () => {
  const tenant = await createTenant();
  await createOtherVendorWindow(tenant);

  expect(await listWindowIds(tenant.vendorAdmin)).toEqual([tenant.accessWindow.id]);
});

it("shows an employee the windows of the vendor and of their own group", async () => {
  const { facility, location, vendor, accessWindow } = await createTenant();
  const dayCrew = await createGroup(vendor, { name: "Day crew" });
  const nightCrew = await createGroup(vendor, { name: "Night crew" });
  const dayWindow = await createAccessWindow(location, vendor, { groupId: dayCrew.id });
  await createAccessWindow(location, vendor, { groupId: nightCrew.id });
  const employee = await createEmployee(vendor, { groupId: dayCrew.id });
  await linkEmployee(facility, employee);

  const ids = await listWindowIds(employee);

  expect(new Set(ids)).toEqual(new Set([accessWindow.id, dayWindow.id]));
});

it("shows nothing to an employee who is not submitted to the facility", async () => {
  const { vendor } = await createTenant();

  expect(await listWindowIds(await createEmployee(vendor))).toEqual([]);
});
