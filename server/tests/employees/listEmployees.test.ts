import { describe, expect, it } from "vitest";
import { createEmployee, linkEmployee } from "../support/fixtures/employees.js";
import { createFacility } from "../support/fixtures/facilities.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGroup, createVendor, linkVendor } from "../support/fixtures/vendors.js";

async function listNames(member, query = {}, path = "/employees") {
  const response = await member.api.get(path).query(query);
  return response.body.items.map(({ fullName }) => fullName);
}

/** The employee is approved at Harbor Tower and rejected at Eastgate Medical. */
async function createTenantWithTwoDecisions() {
  const tenant = await createTenant();
  const { facility } = await createFacility({ name: "Eastgate Medical" });
  await linkVendor(facility, tenant.vendor);
  await linkEmployee(facility, tenant.employee, { status: "rejected", reason: "Blurry ID" });
  return tenant;
}

describe("visibility", () => {
  it.each(["vendorAdmin", "employee"])("shows %s one status per facility", async (memberName) => {
    const tenant = await createTenantWithTwoDecisions();

    const response = await tenant[memberName].api.get(`/employees/${tenant.employee.id}`);

    expect(response.body.facilities).toMatchObject([
      { name: "Eastgate Medical", status: "rejected", reason: "Blurry ID" },
      { name: "Harbor Tower", status: "approved", reason: null },
    ]);
  });

  it("shows a facility admin only that facility's decision", async () => {
    const { admin, employee } = await createTenantWithTwoDecisions();

    const response = await admin.api.get(`/employees/${employee.id}`);

    expect(response.body.status).toBe("approved");
    expect(response.text).not.toMatch(/Eastgate|Blurry|facilities/);
  });

  it("shows security only the name, vendor, group and portrait", async () => {
    const { security, vendor, employee } = await createTenant();

    const response = await security.api.get(`/employees/${employee.id}`);

    expect(response.body).toEqual({
      id: employee.id,
      fullName: "Marisol Vega",
      vendorId: vendor.id,
      vendorName: "Brightline Cleaning",
      groupId: null,
      groupName: null,
      portraitId: employee.portraitId,
    });
  });

  it("hides an unsubmitted employee from the facility", async () => {
    const { admin, vendor } = await createTenant();
    await createEmployee(vendor, { fullName: "Noah Kim" });

    expect(await listNames(admin)).toEqual(["Marisol Vega"]);
  });

  it("returns 404 to an employee for a colleague", async () => {
    const { vendor, employee } = await createTenant();
    const colleague = await createEmployee(vendor);

    const response = await employee.api.get(`/employees/${colleague.id}`);

    expect(response.status).toBe(404);
  });
});

describe("filters", () => {
  it.each([
    ["maria", ["María Núñez"]],
    ["NUÑEZ mar", ["María Núñez"]],
    ["%", []],
    ["\\", []],
  ])("searches for %s", async (search, expectedNames) => {
    const { vendor, vendorAdmin } = await createVendor();
    await createEmployee(vendor, { fullName: "María Núñez" });
    await createEmployee(vendor, { fullName: "Noah Kim" });

    expect(await listNames(vendorAdmin, { search })).toEqual(expectedNames);
  });

  it.each([
    ["duc nguyen", "Đức Nguyễn"],
    ["lukasz dvorak", "Łukasz Dvořák"],
    ["O’Brien", "Sean O'Brien"],
    ["O'Brien", "Sean O’Brien"],
    ["José".normalize("NFD"), "José Ruiz"],
  ])("matches the search %s with the name %s", async (search, fullName) => {
    const { vendor, vendorAdmin } = await createVendor();
    await createEmployee(vendor, { fullName });

    expect(await listNames(vendorAdmin, { search })).toEqual([fullName]);
  });

  it.each([
    ["approved", "Marisol Vega"],
    ["invited", "Noah Kim"],
    ["disabled", "Ivy Chen"],
  ])("filters by status %s", async (status, expectedName) => {
    const { vendor, vendorAdmin } = await createTenant();
    await createEmployee(vendor, { fullName: "Noah Kim" });
    await createEmployee(vendor, { fullName: "Ivy Chen", disabledAt: new Date() });

    expect(await listNames(vendorAdmin, { status })).toEqual([expectedName]);
  });

  it("filters a vendor's list by each employee's most urgent status", async () => {
    const { vendorAdmin } = await createTenantWithTwoDecisions();

    expect(await listNames(vendorAdmin, { status: "rejected" })).toEqual(["Marisol Vega"]);
    expect(await listNames(vendorAdmin, { status: "approved" })).toEqual([]);
  });

  it("filters a facility's list by its own decisions", async () => {
    const { admin } = await createTenantWithTwoDecisions();

    expect(await listNames(admin, { status: "rejected" })).toEqual([]);
    expect(await listNames(admin, { status: "approved" })).toEqual(["Marisol Vega"]);
  });

  it("filters by group", async () => {
    const { vendor, vendorAdmin } = await createTenant();
    const group = await createGroup(vendor);
    await createEmployee(vendor, { fullName: "Noah Kim", groupId: group.id });

    expect(await listNames(vendorAdmin, { groupId: group.id })).toEqual(["Noah Kim"]);
  });

  it("lists the enabled employees that a facility does not have", async () => {
    const { facility, vendor, vendorAdmin } = await createTenant();
    await createEmployee(vendor, { fullName: "Noah Kim" });
    await createEmployee(vendor, { fullName: "Ivy Chen", disabledAt: new Date() });

    const names = await listNames(
      vendorAdmin,
      { facilityId: facility.id },
      "/employees/unsubmitted",
    );

    expect(names).toEqual(["Noah Kim"]);
  });
});

it("continues in name order after a cursor", async () => {
  const { vendor, vendorAdmin } = await createVendor();
  for (const fullName of ["Cara", "Abel", "Bea"]) await createEmployee(vendor, { fullName });
  const firstPage = await vendorAdmin.api.get("/employees").query({ limit: 2 });

  expect(await listNames(vendorAdmin, { cursor: firstPage.body.nextCursor })).toEqual(["Cara"]);
});
